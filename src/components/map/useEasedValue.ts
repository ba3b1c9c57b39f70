import { useEffect, useState } from 'react';
import { Easing } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { shallowEqual } from 'react-redux';

import { CAMERA_DURATION_MS } from '@/utils/mapCamera';

const easeInOut = Easing.inOut(Easing.quad);

/**
 * Returns a value that eases towards `target`, a flat object, in step with the camera. It equals
 * `target` at once when `shouldEase` is false or the system's reduce-motion setting is on.
 */
export function useEasedValue<Value>(
  target: Value,
  interpolate: (from: Value, to: Value, fraction: number) => Value,
  shouldEase: boolean,
): Value {
  const isMotionReduced = useReducedMotion();
  const [{ from, to, fraction }, setTransition] = useState({
    from: target,
    to: target,
    fraction: 1,
  });
  const isSettled = fraction === 1;
  const value = isSettled ? to : interpolate(from, to, easeInOut(fraction));

  if (!shallowEqual(to, target)) {
    setTransition({ from: value, to: target, fraction: shouldEase && !isMotionReduced ? 0 : 1 });
  }

  useEffect(() => {
    if (isSettled) return;
    const startMs = performance.now();
    let frameId = requestAnimationFrame(function advanceTransition() {
      const nextFraction = Math.min(1, (performance.now() - startMs) / CAMERA_DURATION_MS);
      setTransition((transition) => ({ ...transition, fraction: nextFraction }));
      if (nextFraction < 1) frameId = requestAnimationFrame(advanceTransition);
    });
    return () => cancelAnimationFrame(frameId);
  }, [to, isSettled]);

  return value;
}
