// Each weight is imported by its own path, because a package's index bundles every weight.
import { BricolageGrotesque_700Bold } from '@expo-google-fonts/bricolage-grotesque/700Bold';
import { NunitoSans_400Regular } from '@expo-google-fonts/nunito-sans/400Regular';
import { NunitoSans_700Bold } from '@expo-google-fonts/nunito-sans/700Bold';
import { NunitoSans_800ExtraBold } from '@expo-google-fonts/nunito-sans/800ExtraBold';
import { SpaceGrotesk_700Bold } from '@expo-google-fonts/space-grotesk/700Bold';
import Feather from '@expo/vector-icons/Feather';
import { useFonts } from 'expo-font';

import { fonts } from '@/theme';

/** Returns true once loading has settled. After a failure the app runs in system fonts. */
export function useAppFonts(): boolean {
  const [isLoaded, error] = useFonts({
    [fonts.title]: BricolageGrotesque_700Bold,
    [fonts.regular]: NunitoSans_400Regular,
    [fonts.bold]: NunitoSans_700Bold,
    [fonts.extraBold]: NunitoSans_800ExtraBold,
    [fonts.figure]: SpaceGrotesk_700Bold,
    ...Feather.font,
  });
  return isLoaded || error !== null;
}
