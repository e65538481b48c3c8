import type { TextStyle } from 'react-native';

const LIGHT_COLORS = {
  background: '#FFFFFF',
  surface: '#F8F9FA',
  /** Panels, sheets and buttons that float over other content. */
  elevated: '#FFFFFF',
  border: '#D3D3D3',
  /** The track of a switch that is off, at a contrast of 3:1 on a surface. */
  inactiveTrack: '#8A8F96',
  text: '#111827',
  textMuted: '#666666',
  primary: '#40E0D0',
  onPrimary: '#062B2B',
  primarySoft: '#E0F9F6',
  /** The brand's #008B8B, darkened to a contrast of 4.5:1 on every light surface. */
  secondary: '#007474',
  danger: '#C81236',
  dangerFill: '#DC143C',
  onDanger: '#FFFFFF',
  dangerSoft: '#FDECEF',
  warning: '#8A4B00',
  warningFill: '#FFB020',
  onWarning: '#2B1A00',
  warningSoft: '#FFF4DD',
  success: '#17702F',
  successSoft: '#E5F6E9',
  scrim: 'rgba(8, 12, 16, 0.5)',
};

export type Colors = typeof LIGHT_COLORS;
export type ColorName = keyof Colors;

const DARK_COLORS: Colors = {
  ...LIGHT_COLORS,
  background: '#101214',
  surface: '#1A1F23',
  elevated: '#15191C',
  border: '#2B3137',
  inactiveTrack: '#666E77',
  text: '#F9FAFB',
  textMuted: '#A9B1BA',
  primarySoft: '#0C2423',
  secondary: '#00A3A3',
  danger: '#FF7089',
  dangerSoft: '#36151C',
  warning: '#FFC555',
  warningSoft: '#33270D',
  success: '#62D484',
  successSoft: '#122C1A',
  scrim: 'rgba(0, 0, 0, 0.65)',
};

export interface Theme {
  colorScheme: 'light' | 'dark';
  colors: Colors;
}

export const THEMES: Record<Theme['colorScheme'], Theme> = {
  light: { colorScheme: 'light', colors: LIGHT_COLORS },
  dark: { colorScheme: 'dark', colors: DARK_COLORS },
};

/** Colors of what the app draws on the map. They are the same in light and dark. */
export const MAP_COLORS = {
  route: '#9333EA',
  walked: '#8D949C',
  recording: '#E5177B',
  connector: '#4C1D95',
  blocked: '#DC143C',
  steepGround: '#DC143C',
  casing: '#FFFFFF',
  position: '#1A73E8',
  positionOffRoute: '#F59E0B',
  start: '#16A34A',
  end: '#111827',
};

export const SPACING = { xs: 4, sm: 8, md: 16, lg: 24, xl: 32 };
export const RADIUS = { input: 12, card: 16, panel: 24, pill: 999 };
export const MIN_TOUCH_SIZE = 48;
export const FLOATING_SHADOW = '0px 2px 10px rgba(0, 0, 0, 0.22)';

const HEADING_FONT = 'Comfortaa-Bold';

export const TEXT_VARIANTS = {
  display: { fontFamily: HEADING_FONT, fontSize: 40, lineHeight: 48 },
  title: { fontFamily: HEADING_FONT, fontSize: 28, lineHeight: 36 },
  heading: { fontFamily: HEADING_FONT, fontSize: 24, lineHeight: 31 },
  subheading: { fontFamily: HEADING_FONT, fontSize: 16, lineHeight: 22 },
  body: { fontSize: 16, lineHeight: 23 },
  label: { fontSize: 14, lineHeight: 20, fontWeight: '600' },
  detail: { fontSize: 14, lineHeight: 20 },
  caption: { fontSize: 12, lineHeight: 16 },
} satisfies Record<string, TextStyle>;
