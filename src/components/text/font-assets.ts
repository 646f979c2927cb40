/** Single font files, because each package's index would bundle every weight. */
export const FONT_ASSETS = {
  Lora: require("@expo-google-fonts/lora/400Regular/Lora_400Regular.ttf"),
  LoraItalic: require("@expo-google-fonts/lora/400Regular_Italic/Lora_400Regular_Italic.ttf"),
  Inter: require("@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf"),
  InterMedium: require("@expo-google-fonts/inter/500Medium/Inter_500Medium.ttf"),
  InterBold: require("@expo-google-fonts/inter/700Bold/Inter_700Bold.ttf"),
  Devanagari: require("@expo-google-fonts/noto-sans-devanagari/400Regular/NotoSansDevanagari_400Regular.ttf"),
  DevanagariMedium: require("@expo-google-fonts/noto-sans-devanagari/500Medium/NotoSansDevanagari_500Medium.ttf"),
};
