import type { SensorSubscription } from '@/services/phoneLocation';

/**
 * Gives an asynchronous subscription a synchronous unsubscribe function, which also works before
 * the subscription has started. A failed start is the same as a sensor that reports nothing.
 */
export function subscribeToSensor<Reading>(
  watchSensor: (listener: (reading: Reading) => void) => Promise<SensorSubscription>,
  listener: (reading: Reading) => void,
): () => void {
  let isSubscribed = true;
  const pendingSubscription = watchSensor((reading) => {
    if (isSubscribed) listener(reading);
  }).catch(() => null);

  return () => {
    isSubscribed = false;
    void pendingSubscription.then((subscription) => subscription?.remove());
  };
}
