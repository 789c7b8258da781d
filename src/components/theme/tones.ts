import type { ColorName } from './colors';

/** Colour means state: accent is an action, alarm also a warning, and fault also an error. */
export type Tone = 'neutral' | 'accent' | 'run' | 'alarm' | 'fault';

export const tones: Record<Tone, { foreground: ColorName; tint: ColorName }> = {
  neutral: { foreground: 'text', tint: 'surfaceMuted' },
  accent: { foreground: 'accent', tint: 'accentTint' },
  run: { foreground: 'run', tint: 'runTint' },
  alarm: { foreground: 'alarm', tint: 'alarmTint' },
  fault: { foreground: 'fault', tint: 'faultTint' },
};
