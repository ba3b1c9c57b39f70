import {
  createContext,
  use,
  useEffect,
  useMemo,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';

import { useIsScreenActive } from '@/hooks/useIsScreenActive';

export const FRAME_INTERVAL_MS = 40;

export interface Playback {
  isPlaying: boolean;
  /** False while playback rests at the start, when the map shows the plain track. */
  hasStarted: boolean;
  /** A multiple of real time. */
  rate: number;
  togglePlayback: () => void;
  setRate: (rate: number) => void;
  seekTo: (elapsedMs: number) => void;
  /** The clock is suspended while the rider holds the slider. */
  setIsScrubbing: (isScrubbing: boolean) => void;
}

interface PlaybackProviderProps {
  durationMs: number;
  /** A change of this value rewinds playback. */
  resetKey: string;
  shouldPlayOnReset: boolean;
  children: ReactNode;
}

const PlaybackContext = createContext<Playback | null>(null);
const ElapsedMsContext = createContext(0);

/** Owns the playback clock. A frame re-renders only the components that call usePlaybackTimeMs. */
export function PlaybackProvider({
  durationMs,
  resetKey,
  shouldPlayOnReset,
  children,
}: PlaybackProviderProps): ReactElement {
  const isScreenActive = useIsScreenActive();
  const [elapsedMs, setElapsedMs] = useState(0);
  const [isPlaying, setIsPlaying] = useState(false);
  const [isScrubbing, setIsScrubbing] = useState(false);
  const [rate, setRate] = useState(1);
  const [previousResetKey, setPreviousResetKey] = useState(resetKey);
  const isAtEnd = elapsedMs >= durationMs;
  const hasStarted = isPlaying || elapsedMs > 0;

  if (resetKey !== previousResetKey) {
    setPreviousResetKey(resetKey);
    setElapsedMs(0);
    setIsScrubbing(false);
    setIsPlaying(shouldPlayOnReset);
  } else if (isPlaying && (isAtEnd || !isScreenActive)) {
    setIsPlaying(false);
  }

  useEffect(() => {
    if (!isPlaying || isScrubbing) return;
    let previousTimeMs = performance.now();
    // Measuring each interval keeps `rate` exact when the timer fires late.
    const timer = setInterval(() => {
      const timeMs = performance.now();
      const stepMs = (timeMs - previousTimeMs) * rate;
      previousTimeMs = timeMs;
      setElapsedMs((currentMs) => currentMs + stepMs);
    }, FRAME_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isPlaying, isScrubbing, rate]);

  const playback = useMemo<Playback>(
    () => ({
      isPlaying,
      hasStarted,
      rate,
      togglePlayback: () => {
        if (isAtEnd) setElapsedMs(0);
        setIsPlaying(!isPlaying);
      },
      setRate,
      seekTo: (targetMs) => setElapsedMs(Math.max(0, targetMs)),
      setIsScrubbing,
    }),
    [isPlaying, hasStarted, isAtEnd, rate],
  );

  return (
    <PlaybackContext value={playback}>
      <ElapsedMsContext value={Math.min(elapsedMs, durationMs)}>{children}</ElapsedMsContext>
    </PlaybackContext>
  );
}

export function usePlayback(): Playback {
  const playback = use(PlaybackContext);
  if (!playback) throw new Error('usePlayback was called outside a PlaybackProvider');
  return playback;
}

/** Returns the playback time, and re-renders the caller on every frame. */
export function usePlaybackTimeMs(): number {
  return use(ElapsedMsContext);
}
