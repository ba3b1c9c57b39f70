export const DEVICE_STATUS_APPEARANCE = {
  moving: { label: 'Moving', icon: 'speedometer', tone: 'success' },
  parked: { label: 'Parked', icon: 'parking', tone: 'info' },
  offline: { label: 'Offline', icon: 'signal-off', tone: 'neutral' },
} as const;

export const NO_FIX_APPEARANCE = {
  tone: 'warning',
  icon: 'satellite-variant',
  label: 'No fix yet',
} as const;
