import type { ColorName } from './theme';

export type Tone = 'neutral' | 'success' | 'warning';

export const TONE_COLORS: Record<Tone, { foreground: ColorName; background: ColorName }> = {
  neutral: { foreground: 'textMuted', background: 'chip' },
  success: { foreground: 'success', background: 'successBackground' },
  warning: { foreground: 'warning', background: 'warningBackground' },
};
