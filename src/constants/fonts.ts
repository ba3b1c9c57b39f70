import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';

import { fontFamilies } from './theme';

export const FONT_ASSETS = {
  [fontFamilies.medium]: require('../../assets/fonts/PlusJakartaSans_500Medium.ttf'),
  [fontFamilies.bold]: require('../../assets/fonts/PlusJakartaSans_700Bold.ttf'),
  [fontFamilies.extrabold]: require('../../assets/fonts/PlusJakartaSans_800ExtraBold.ttf'),
  // Loaded before the first screen because Android draws a map marker to a bitmap only once.
  ...MaterialCommunityIcons.font,
};
