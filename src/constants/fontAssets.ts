import Ionicons from '@expo/vector-icons/Ionicons';
import type { FontSource } from 'expo-font';
import { fonts } from './typography';

export const fontAssets: Record<string, FontSource> = {
  ...Ionicons.font,
  [fonts.regular]: require('../../assets/fonts/Inter_400Regular.ttf') as FontSource,
  [fonts.italic]: require('../../assets/fonts/Inter_400Regular_Italic.ttf') as FontSource,
  [fonts.semibold]: require('../../assets/fonts/Inter_600SemiBold.ttf') as FontSource,
  [fonts.heavy]: require('../../assets/fonts/Inter_800ExtraBold.ttf') as FontSource,
};
