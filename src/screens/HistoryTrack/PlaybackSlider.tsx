import Slider from '@react-native-community/slider';
import { isSameDay } from 'date-fns';
import { memo, type ReactElement } from 'react';
import { View, type AccessibilityActionEvent } from 'react-native';

import { Text } from '@/components/Text';
import { colors } from '@/constants/theme';
import { formatTime } from '@/utils/formatTime';

import { formatFrame, formatShortDate } from './formatTrack';
import { usePlaybackTimeMs, usePlayback } from './PlaybackProvider';
import { SpeedGraph } from './SpeedGraph';
import { getFrame, type Timeline } from './timeline';

/** Without a `step`, Android's slider has only 128 positions. */
export const SLIDER_STEP_COUNT = 1_000;
const ACCESSIBILITY_STEP_COUNT = 20;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface SeekBarProps {
  stepIndex: number;
  durationMs: number;
}

const SeekBar = memo(function SeekBar({ stepIndex, durationMs }: SeekBarProps) {
  const { seekTo, setIsScrubbing } = usePlayback();
  return (
    <Slider
      style={{ height: 48 }}
      value={stepIndex}
      step={1}
      maximumValue={SLIDER_STEP_COUNT}
      tapToSeek
      minimumTrackTintColor={colors.ink}
      maximumTrackTintColor={colors.controlOff}
      thumbTintColor={colors.ink}
      onSlidingStart={() => setIsScrubbing(true)}
      onValueChange={(value) => seekTo((durationMs * value) / SLIDER_STEP_COUNT)}
      onSlidingComplete={() => setIsScrubbing(false)}
    />
  );
});

const BoundLabel = memo(function BoundLabel({ text }: { text: string }) {
  return (
    <Text variant="caption" color="muted" maxFontSizeMultiplier={1.2}>
      {text}
    </Text>
  );
});

/**
 * The native sliders announce only a percentage or a fixed list of integers. Screen readers
 * therefore get the enclosing view as one adjustable control, whose value is the time and speed.
 */
export function PlaybackSlider({ timeline }: { timeline: Timeline }): ReactElement {
  const { seekTo, isPlaying } = usePlayback();
  const elapsedMs = usePlaybackTimeMs();
  const { points, durationMs } = timeline;
  const startEpochMs = points[0]!.epochMs;
  const endEpochMs = points.at(-1)!.epochMs;
  const isSingleDay = isSameDay(startEpochMs, endEpochMs);
  const formatBound = isSingleDay ? formatTime : formatShortDate;
  const frameText = formatFrame(getFrame(timeline, elapsedMs), !isSingleDay);

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent): void {
    const direction = nativeEvent.actionName === 'increment' ? 1 : -1;
    seekTo(Math.min(durationMs, elapsedMs + (direction * durationMs) / ACCESSIBILITY_STEP_COUNT));
  }

  return (
    <View>
      <View className="flex-row items-center justify-between gap-2">
        <BoundLabel text={formatBound(startEpochMs)} />
        <Text
          variant="captionStrong"
          maxFontSizeMultiplier={1.2}
          className="shrink text-center"
          style={{ fontVariant: ['tabular-nums'] }}
        >
          {frameText}
        </Text>
        <BoundLabel text={formatBound(endEpochMs)} />
      </View>
      <View
        accessible
        accessibilityRole="adjustable"
        aria-label="Playback time"
        // A value that changed on every frame would keep a screen reader talking.
        aria-valuetext={isPlaying ? 'Playing' : frameText}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={handleAccessibilityAction}
        className="-mb-2.5 pt-1"
      >
        <View aria-hidden>
          <View className="-mb-6 px-2.5">
            <SpeedGraph timeline={timeline} />
          </View>
          <SeekBar
            stepIndex={Math.round((SLIDER_STEP_COUNT * elapsedMs) / durationMs)}
            durationMs={durationMs}
          />
        </View>
      </View>
    </View>
  );
}
