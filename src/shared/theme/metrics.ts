import type { TextStyle } from 'react-native';

export const GUTTER = 16;
export const TOUCH_TARGET = 44;
export const MAX_COLUMN_WIDTH = 480;

export const RADII = {
  tiny: 6,
  strip: 8,
  input: 12,
  panel: 16,
  message: 18,
  sheet: 20,
  round: 999,
} as const;

export const TEXT_VARIANTS = {
  headline: { fontSize: 28, lineHeight: 36, fontWeight: '700' },
  header: { fontSize: 22, lineHeight: 28, fontWeight: '700' },
  title: { fontSize: 16, lineHeight: 24, fontWeight: '600' },
  input: { fontSize: 16, lineHeight: 24, fontWeight: '400' },
  strong: { fontSize: 14, lineHeight: 20, fontWeight: '600' },
  body: { fontSize: 14, lineHeight: 20, fontWeight: '400' },
  label: { fontSize: 12, lineHeight: 16, fontWeight: '700' },
  chip: { fontSize: 12, lineHeight: 16, fontWeight: '500' },
  caption: { fontSize: 12, lineHeight: 16, fontWeight: '400' },
  meta: { fontSize: 11, lineHeight: 14, fontWeight: '500' },
  badge: { fontSize: 11, lineHeight: 14, fontWeight: '800' },
} satisfies Record<string, TextStyle>;
