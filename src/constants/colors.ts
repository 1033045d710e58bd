const SHARED_COLORS = {
  signedOutStart: '#00855a',
  signedOutEnd: '#016fa6',
  /** Text, icons and filled buttons on a gradient or on the camera. */
  onGradient: '#ffffff',
  /** Text on an `onGradient` fill. */
  brand: '#007a52',
  gradientShade: 'rgba(0, 0, 0, 0.18)',
  cameraScrim: 'rgba(0, 0, 0, 0.66)',
  gradientOutline: 'rgba(255, 255, 255, 0.6)',
  scrim: 'rgba(0, 0, 0, 0.5)',
  /** The highlight behind selected text. */
  selection: 'rgba(0, 182, 121, 0.35)',
  black: '#000000',
  transparent: 'transparent',
};

export const LIGHT_COLORS = {
  ...SHARED_COLORS,
  background: '#f8fafc',
  surface: '#ffffff',
  surfaceMuted: '#f1f5f9',
  surfaceRaised: '#ffffff',
  border: '#e2e8f0',
  shadow: 'rgba(100, 116, 139, 0.08)',
  text: '#0f172a',
  textSecondary: '#5b6b80',
  primary: '#007a52',
  onPrimary: '#ffffff',
  primaryTint: '#e6f8f0',
  /** For rings, bars and lines. Its contrast is too low for text. */
  accent: '#00b679',
  headerStart: '#00855a',
  headerEnd: '#00694f',
  danger: '#c62828',
  dangerTint: '#fdecec',
  warning: '#a85400',
  warningTint: '#fff3e0',
  info: '#016fa6',
  infoTint: '#e5f4fc',
  violet: '#7440c2',
  violetTint: '#f2ebfd',
};

export type Colors = typeof LIGHT_COLORS;
export type ColorName = keyof Colors;

export const DARK_COLORS: Colors = {
  ...SHARED_COLORS,
  background: '#0b1412',
  surface: '#14211e',
  surfaceMuted: '#1c2c28',
  surfaceRaised: '#283b36',
  border: '#283b36',
  shadow: 'transparent',
  text: '#ecf4f1',
  textSecondary: '#9db0aa',
  primary: '#3ddc9f',
  onPrimary: '#05261a',
  primaryTint: '#12362a',
  accent: '#3ddc9f',
  headerStart: '#0b5c42',
  headerEnd: '#093f34',
  danger: '#ff9a94',
  dangerTint: '#3a1d1d',
  warning: '#ffbf70',
  warningTint: '#382a14',
  info: '#7cc9f5',
  infoTint: '#132e3d',
  violet: '#c5a6fa',
  violetTint: '#2b2142',
};

export type Tone = 'primary' | 'neutral' | 'danger' | 'warning' | 'info' | 'violet';

/** A tone is a foreground colour and the tint on which it is readable. */
export const TONES: Record<Tone, { foreground: ColorName; tint: ColorName }> = {
  primary: { foreground: 'primary', tint: 'primaryTint' },
  neutral: { foreground: 'textSecondary', tint: 'surfaceMuted' },
  danger: { foreground: 'danger', tint: 'dangerTint' },
  warning: { foreground: 'warning', tint: 'warningTint' },
  info: { foreground: 'info', tint: 'infoTint' },
  violet: { foreground: 'violet', tint: 'violetTint' },
};
