export type { ColorName } from './colors';
export { barMaxFontScale, useIsLargeText } from './fontScale';
export { radii, sizes, spacing } from './spacing';
export { createThemedStyles, ThemeContext, themes, useTheme } from './theme';
export { fontFamilies, typography, type TextVariant } from './typography';
