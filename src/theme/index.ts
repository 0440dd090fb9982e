export type { ColorName } from './colors';
export { radii, sizes, spacing } from './spacing';
export { createThemedStyles, ThemeContext, themes, useTheme } from './theme';
export { barMaxFontScale, fontFamilies, typography, type TextVariant } from './typography';
