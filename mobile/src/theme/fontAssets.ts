// One import per weight, because a package's index bundles all of its font files.
import { Archivo_400Regular } from '@expo-google-fonts/archivo/400Regular';
import { Archivo_600SemiBold } from '@expo-google-fonts/archivo/600SemiBold';
import { Kanit_500Medium } from '@expo-google-fonts/kanit/500Medium';
import { NotoSansThai_400Regular } from '@expo-google-fonts/noto-sans-thai/400Regular';
import { NotoSansThai_600SemiBold } from '@expo-google-fonts/noto-sans-thai/600SemiBold';
import { Oswald_600SemiBold } from '@expo-google-fonts/oswald/600SemiBold';

export const FONT_ASSETS = {
  Archivo_400Regular,
  Archivo_600SemiBold,
  Kanit_500Medium,
  NotoSansThai_400Regular,
  NotoSansThai_600SemiBold,
  Oswald_600SemiBold,
};
