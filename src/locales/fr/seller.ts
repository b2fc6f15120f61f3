import type { seller as english } from "../en/seller";
import type { Translation } from "../translation";

export const seller: Translation<typeof english> = {};
