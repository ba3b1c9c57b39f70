import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface FormIntroductionProps {
  icon: IconName;
  heading: string;
  message: string;
}

/** A card above a form that says what submitting it does. */
export function FormIntroduction({ icon, heading, message }: FormIntroductionProps): ReactElement {
  return (
    <Card>
      <View className="gap-2.5 py-4">
        <View className="flex-row items-center gap-3">
          <View className="rounded-tile bg-brand p-[11px]">
            <Icon name={icon} size={24} />
          </View>
          <Text role="heading" variant="strong" className="flex-1">
            {heading}
          </Text>
        </View>
        <Text color="muted">{message}</Text>
      </View>
    </Card>
  );
}
