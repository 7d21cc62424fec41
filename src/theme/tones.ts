import type { ColorName } from './colors';

export interface ColorPair {
  foreground: ColorName;
  background: ColorName;
}

/** Colour pairs for tiles, badges and notices. Each has a contrast of at least 4.5:1. */
export const tones = {
  neutral: { foreground: 'textSecondary', background: 'surfaceMuted' },
  primary: { foreground: 'primary', background: 'primarySoft' },
  secondary: { foreground: 'secondary', background: 'secondarySoft' },
  accent: { foreground: 'accent', background: 'accentSoft' },
  purple: { foreground: 'purple', background: 'purpleSoft' },
  blue: { foreground: 'blue', background: 'blueSoft' },
  danger: { foreground: 'danger', background: 'primarySoft' },
} as const satisfies Record<string, ColorPair>;

export type Tone = keyof typeof tones;
