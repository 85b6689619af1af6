import { CormorantGaramond_500Medium_Italic } from "@expo-google-fonts/cormorant-garamond/500Medium_Italic";
import { CormorantGaramond_600SemiBold } from "@expo-google-fonts/cormorant-garamond/600SemiBold";
import { JetBrainsMono_500Medium } from "@expo-google-fonts/jetbrains-mono/500Medium";
import { Manrope_500Medium } from "@expo-google-fonts/manrope/500Medium";
import { Manrope_700Bold } from "@expo-google-fonts/manrope/700Bold";

export const FONT_FILES = {
  CormorantGaramond_500Medium_Italic,
  CormorantGaramond_600SemiBold,
  JetBrainsMono_500Medium,
  Manrope_500Medium,
  Manrope_700Bold,
};
