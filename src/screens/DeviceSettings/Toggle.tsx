import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

const THUMB_TRAVEL = 22;

interface ToggleProps {
  accessibilityLabel: string;
  isOn: boolean;
  isDisabled: boolean;
  onChange: (isOn: boolean) => void;
}

export function Toggle({
  accessibilityLabel,
  isOn,
  isDisabled,
  onChange,
}: ToggleProps): ReactElement {
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: 150 }) }],
  }));
  return (
    <Pressable
      role="switch"
      aria-label={accessibilityLabel}
      aria-checked={isOn}
      disabled={isDisabled}
      onPress={() => onChange(!isOn)}
      className={`-my-2 h-12 justify-center active:opacity-70 ${isDisabled ? 'opacity-50' : 'opacity-100'}`}
    >
      <View className={`w-[52px] rounded-full p-[3px] ${isOn ? 'bg-ink' : 'bg-controlOff'}`}>
        <Animated.View style={thumbStyle}>
          <View className={`h-6 w-6 rounded-full ${isOn ? 'bg-brand' : 'bg-card'}`} />
        </Animated.View>
      </View>
    </Pressable>
  );
}
