export const ALARM_TYPES = ['vibration', 'wireCut', 'offline', 'lowVoltage'] as const;

export const ALARM_APPEARANCE = {
  vibration: {
    label: 'Vibration',
    icon: 'vibrate',
    tone: 'warning',
    description: 'Something shook or moved the bike.',
  },
  wireCut: {
    label: 'Wire cut',
    icon: 'content-cut',
    tone: 'danger',
    description: 'The tracker lost power from the bike.',
  },
  offline: {
    label: 'Offline',
    icon: 'signal-off',
    tone: 'neutral',
    description: 'The tracker stopped reporting its position.',
  },
  lowVoltage: {
    label: 'Low voltage',
    icon: 'battery-alert-variant-outline',
    tone: 'battery',
    description: 'The bike’s battery is running low.',
  },
} as const;
