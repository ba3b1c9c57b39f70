import type { ReactElement } from 'react';
import { View } from 'react-native';

import { IconButton } from '@/components/IconButton';
import { SegmentedControl } from '@/components/SegmentedControl';

import { usePlayback } from './PlaybackProvider';

const RATE_OPTIONS = [1, 4, 16].map((rate) => ({ value: rate, label: `${rate}×` }));

export function PlaybackControls(): ReactElement {
  const { isPlaying, rate, togglePlayback, setRate } = usePlayback();
  return (
    <View className="flex-row items-center gap-3">
      <IconButton
        variant="dark"
        icon={isPlaying ? 'pause' : 'play'}
        accessibilityLabel={isPlaying ? 'Pause' : 'Play'}
        onPress={togglePlayback}
      />
      <View className="flex-1">
        <SegmentedControl
          accessibilityLabel="Playback speed"
          options={RATE_OPTIONS}
          value={rate}
          onChange={setRate}
        />
      </View>
    </View>
  );
}
