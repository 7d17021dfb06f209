import { SourceSerif4_400Regular } from '@expo-google-fonts/source-serif-4/400Regular';
import { SourceSerif4_400Regular_Italic } from '@expo-google-fonts/source-serif-4/400Regular_Italic';
import { SourceSerif4_600SemiBold } from '@expo-google-fonts/source-serif-4/600SemiBold';
import { SourceSerif4_700Bold } from '@expo-google-fonts/source-serif-4/700Bold';
import { loadAsync } from 'expo-font';
import { font } from './tokens';

export const loadFonts = (): Promise<void> =>
  loadAsync({
    [font.regular]: SourceSerif4_400Regular,
    [font.italic]: SourceSerif4_400Regular_Italic,
    [font.semibold]: SourceSerif4_600SemiBold,
    [font.bold]: SourceSerif4_700Bold,
  });
