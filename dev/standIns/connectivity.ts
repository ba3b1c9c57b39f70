import type { Connectivity } from '@/services/AppServices';

export interface ConnectivityStandIn extends Connectivity {
  isOnline: boolean;
  setIsOnline(isOnline: boolean): void;
}

export function createConnectivityStandIn(): ConnectivityStandIn {
  const listeners = new Set<(isOnline: boolean) => void>();
  return {
    isOnline: true,
    setIsOnline(isOnline) {
      this.isOnline = isOnline;
      listeners.forEach((listener) => listener(isOnline));
    },
    subscribe(listener) {
      listeners.add(listener);
      listener(this.isOnline);
      return () => listeners.delete(listener);
    },
  };
}
