// One entry point per weight: a package's index would bundle all of its font files.
import { Poppins_600SemiBold } from '@expo-google-fonts/poppins/600SemiBold';
import { SourceSans3_400Regular } from '@expo-google-fonts/source-sans-3/400Regular';
import { SourceSans3_600SemiBold } from '@expo-google-fonts/source-sans-3/600SemiBold';
import { SourceSans3_700Bold } from '@expo-google-fonts/source-sans-3/700Bold';

import { fontFamilies } from './typography';

export const fontSources = {
  [fontFamilies.regular]: SourceSans3_400Regular,
  [fontFamilies.semibold]: SourceSans3_600SemiBold,
  [fontFamilies.bold]: SourceSans3_700Bold,
  [fontFamilies.brand]: Poppins_600SemiBold,
};
