export { GUTTER, MAX_COLUMN_WIDTH, RADII, TEXT_VARIANTS, TOUCH_TARGET } from './metrics';
export type { ColorName, Hue } from './palette';
export { createStyleHook, PaletteProvider, usePalette } from './PaletteProvider';
