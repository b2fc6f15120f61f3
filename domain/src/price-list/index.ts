export { isCellFilled } from "./cells";
export * from "./constants";
export { findRecognizedHeader } from "./headers";
export { excludeDuplicateProducts, previewPriceList } from "./preview";
export { getCurrencyNotation, parsePrice, type CurrencyNotation } from "./prices";
