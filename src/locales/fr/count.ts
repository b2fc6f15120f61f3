import type { count as english } from "../en/count";
import type { Translation } from "../translation";

export const count: Translation<typeof english> = {};
