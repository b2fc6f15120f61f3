import { Montserrat_500Medium } from "@expo-google-fonts/montserrat/500Medium";
import { Montserrat_600SemiBold } from "@expo-google-fonts/montserrat/600SemiBold";
import { Montserrat_700Bold } from "@expo-google-fonts/montserrat/700Bold";
import { FontDisplay, loadAsync } from "expo-font";

import { fontFamilies } from "./tokens";

/** Callers need not await this: text renders in the fallback font until each file has loaded. */
export async function loadFonts(): Promise<void> {
  await loadAsync({
    [fontFamilies.medium]: { uri: Montserrat_500Medium, display: FontDisplay.SWAP },
    [fontFamilies.semibold]: { uri: Montserrat_600SemiBold, display: FontDisplay.SWAP },
    [fontFamilies.bold]: { uri: Montserrat_700Bold, display: FontDisplay.SWAP },
  });
}
