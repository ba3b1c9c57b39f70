/** The app's only colour literals. Each name is also a NativeWind colour: `bg-brand`, `text-muted`. */
export const colors = {
  brand: '#FFD700',
  brandLight: '#FFE14D',
  brandTint: '#FEF3B8',
  ink: '#0F172A',
  muted: '#5B6B82',
  mutedOnInk: '#CBD5E1',
  disabled: '#94A3B8',
  border: '#E2E8F0',
  control: '#F1F5F9',
  controlOff: '#CBD5E1',
  page: '#F8FAFC',
  card: '#FFFFFF',
  scrim: '#0F172A8C',
  successTint: '#DCFCE7',
  successText: '#166534',
  success: '#16A34A',
  infoTint: '#DBEAFE',
  infoText: '#1E40AF',
  info: '#2563EB',
  neutralTint: '#E2E8F0',
  neutralText: '#334155',
  neutral: '#64748B',
  dangerTint: '#FEE2E2',
  dangerText: '#B91C1C',
  danger: '#DC2626',
  warningTint: '#FEF3C7',
  warningText: '#92400E',
  warning: '#B45309',
  batteryTint: '#EDE9FE',
  batteryText: '#5B21B6',
  battery: '#7C3AED',
} as const;

export type ColorName = keyof typeof colors;

/** A background, the text colour that has 4.5:1 contrast on it, and a solid accent. */
export const tones = {
  success: { tint: 'successTint', text: 'successText', accent: 'success' },
  info: { tint: 'infoTint', text: 'infoText', accent: 'info' },
  neutral: { tint: 'neutralTint', text: 'neutralText', accent: 'neutral' },
  danger: { tint: 'dangerTint', text: 'dangerText', accent: 'danger' },
  critical: { tint: 'danger', text: 'card', accent: 'danger' },
  warning: { tint: 'warningTint', text: 'warningText', accent: 'warning' },
  battery: { tint: 'batteryTint', text: 'batteryText', accent: 'battery' },
} as const satisfies Record<string, Record<'tint' | 'text' | 'accent', ColorName>>;

export type Tone = keyof typeof tones;

export const fontFamilies = {
  medium: 'PlusJakartaSans_500Medium',
  bold: 'PlusJakartaSans_700Bold',
  extrabold: 'PlusJakartaSans_800ExtraBold',
} as const;

export const shadows = {
  card: { boxShadow: '0 1px 3px #0F172A14' },
  floating: { boxShadow: '0 4px 14px #0F172A29' },
  sheet: { boxShadow: '0 -6px 24px #0F172A1F' },
} as const;
