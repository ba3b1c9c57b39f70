import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { Easing, useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { tones, type Tone } from '@/constants/theme';
import { getAngleDifference } from '@/utils/geodesy';

import { formatCompassDirection, formatRelativeDirection } from './formatRoute';
import { SummaryCircle } from './SummaryRow';
import { useCompassHeading } from './useCompassHeading';

/** Smaller changes are compass noise. */
const MIN_ROTATION_DEGREES = 5;
const ROTATION_TIMING = { duration: 350, easing: Easing.out(Easing.quad) };

interface DirectionArrowProps {
  bearingDegrees: number;
  /** Replaces the brand's colours. */
  tone?: Tone;
}

/** Points at the bike as the phone turns. Without a compass it is north-up, and marked "N". */
export function DirectionArrow({ bearingDegrees, tone }: DirectionArrowProps): ReactElement {
  const headingDegrees = useCompassHeading();
  const angleDegrees = bearingDegrees - (headingDegrees ?? 0);

  // Accumulates past 360, so that the animation takes the shorter way round.
  const [rotationDegrees, setRotationDegrees] = useState(Math.round(angleDegrees));
  const changeDegrees = Math.round(getAngleDifference(rotationDegrees, angleDegrees));
  if (Math.abs(changeDegrees) >= MIN_ROTATION_DEGREES) {
    setRotationDegrees(rotationDegrees + changeDegrees);
  }
  const rotationStyle = useAnimatedStyle(() => ({
    transform: [{ rotate: withTiming(`${rotationDegrees}deg`, ROTATION_TIMING) }],
  }));

  const direction =
    headingDegrees === null
      ? `to the ${formatCompassDirection(bearingDegrees).toLowerCase()}`
      : formatRelativeDirection(rotationDegrees);

  return (
    <SummaryCircle color={tone ? tones[tone].tint : 'brand'}>
      <Animated.View
        accessible
        role="img"
        aria-label={`Your vehicle is ${direction}`}
        style={rotationStyle}
      >
        <Icon name="navigation" size={38} color={tone && tones[tone].text} />
      </Animated.View>
      {headingDegrees === null && (
        <View
          aria-hidden
          className="absolute -top-2 h-5 w-5 items-center justify-center rounded-full bg-ink"
        >
          <Text variant="label" color="brand" maxFontSizeMultiplier={1}>
            N
          </Text>
        </View>
      )}
    </SummaryCircle>
  );
}
