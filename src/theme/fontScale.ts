import { useWindowDimensions } from 'react-native';

/** Upper bound of the font scale for text in fixed-height bars (headers, the tab bar). */
export const barMaxFontScale = 1.3;

/** From this font scale, text beside an image or a button is too narrow for a long word. */
const minLargeFontScale = 1.5;

/** True if layouts that place text beside something else should stack them instead. */
export function useIsLargeText(): boolean {
  return useWindowDimensions().fontScale >= minLargeFontScale;
}
