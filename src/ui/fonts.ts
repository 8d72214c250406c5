import { Literata_400Regular } from '@expo-google-fonts/literata/400Regular';
import { Literata_400Regular_Italic } from '@expo-google-fonts/literata/400Regular_Italic';
import { Literata_500Medium } from '@expo-google-fonts/literata/500Medium';
import { Literata_700Bold } from '@expo-google-fonts/literata/700Bold';
import { Literata_700Bold_Italic } from '@expo-google-fonts/literata/700Bold_Italic';
import { SourceSans3_400Regular } from '@expo-google-fonts/source-sans-3/400Regular';
import { SourceSans3_600SemiBold } from '@expo-google-fonts/source-sans-3/600SemiBold';

/** Imported one weight at a time, since a package's index would bundle every weight. */
export const FONT_FILES = {
  Literata_400Regular,
  Literata_400Regular_Italic,
  Literata_500Medium,
  Literata_700Bold,
  Literata_700Bold_Italic,
  SourceSans3_400Regular,
  SourceSans3_600SemiBold,
};
