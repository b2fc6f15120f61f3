import type { takings as english } from "../en/takings";
import type { Translation } from "../translation";

export const takings: Translation<typeof english> = {};
