import { BricolageGrotesque_700Bold } from '@expo-google-fonts/bricolage-grotesque/700Bold';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';

/** Keyed by the values of `FONT_FAMILIES`. */
export const FONT_ASSETS = { BricolageGrotesque_700Bold, Inter_400Regular, Inter_600SemiBold, Inter_700Bold };
