import type { handover as english } from "../en/handover";
import type { Translation } from "../translation";

export const handover: Translation<typeof english> = {};
