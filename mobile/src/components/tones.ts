import type { ColorName } from '../styles/theme';

export const TONE_COLORS = {
  neutral: { foreground: 'textMuted', background: 'surface' },
  info: { foreground: 'secondary', background: 'primarySoft' },
  success: { foreground: 'success', background: 'successSoft' },
  warning: { foreground: 'warning', background: 'warningSoft' },
  danger: { foreground: 'danger', background: 'dangerSoft' },
} satisfies Record<string, { foreground: ColorName; background: ColorName }>;

export type Tone = keyof typeof TONE_COLORS;
