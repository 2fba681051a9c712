export const colors = {
  brand: '#994279',
  brandDark: '#2C1323',
  brandTint: '#F5ECF2',
  brandTintStrong: '#E0C6D7',
  onBrand: '#FFFFFF',
  onBrandOverlay: 'rgba(255, 255, 255, 0.28)',
  highlight: '#FFC978',

  background: '#FDFBFC',
  surface: '#FFFFFF',
  border: '#E9E8E9',
  fieldBorder: '#D4CFD3',
  mediaBackground: '#000000',
  scrim: 'rgba(31, 26, 29, 0.48)',

  text: '#1F1A1D',
  textSecondary: '#4D494C',
  textMuted: '#6E686C',

  success: '#0E6E3C',
  successTint: '#E7F2EC',
  warning: '#8A5200',
  warningTint: '#FFF1DB',
  error: '#B3261E',
  errorTint: '#FCEDEC',
  info: '#2D3A9E',
  infoTint: '#ECEEFA',
  verified: '#0B6670',
  verifiedTint: '#E2F2F3',
  neutral: '#4D494C',
  neutralTint: '#F0EEF0',
} as const;

export type ColorName = keyof typeof colors;

export type Tone = 'brand' | 'success' | 'warning' | 'error' | 'info' | 'verified' | 'neutral';

/** Each foreground has a contrast ratio above 5:1 on its background. */
export const tones: Record<Tone, { foreground: ColorName; background: string }> = {
  brand: { foreground: 'brand', background: colors.brandTint },
  success: { foreground: 'success', background: colors.successTint },
  warning: { foreground: 'warning', background: colors.warningTint },
  error: { foreground: 'error', background: colors.errorTint },
  info: { foreground: 'info', background: colors.infoTint },
  verified: { foreground: 'verified', background: colors.verifiedTint },
  neutral: { foreground: 'neutral', background: colors.neutralTint },
};
