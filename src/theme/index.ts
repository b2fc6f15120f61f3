export { loadFonts } from "./loadFonts";
export { colors, fontFamilies, radii, sizes, typeScale, WIDE_LAYOUT_MIN_WIDTH } from "./tokens";
