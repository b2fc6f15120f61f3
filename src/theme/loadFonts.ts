/** No-op on Android and iOS, where the expo-font config plugin embeds the fonts in the binary. */
export async function loadFonts(): Promise<void> {}
