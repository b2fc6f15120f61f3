import type { clerk as english } from "../en/clerk";
import type { Translation } from "../translation";

export const clerk: Translation<typeof english> = {};
