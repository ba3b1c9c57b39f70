import { Children, Fragment, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { shadows } from '@/constants/theme';

import { Text } from './Text';

interface CardProps {
  /** A capital label above the card. */
  title?: string;
  children: ReactNode;
}

/** A white card with a divider between each two children. */
export function Card({ title, children }: CardProps): ReactElement {
  return (
    <View className="gap-2">
      {title !== undefined && (
        <Text role="heading" variant="label" color="muted" className="pt-1">
          {title}
        </Text>
      )}
      <View className="rounded-card bg-card px-4" style={shadows.card}>
        {Children.toArray(children).map((child, index) => (
          <Fragment key={index}>
            {index > 0 && <View className="h-px bg-border" />}
            {child}
          </Fragment>
        ))}
      </View>
    </View>
  );
}
