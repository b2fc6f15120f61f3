import PackagePlus from "lucide-react-native/icons/package-plus";
import Undo2 from "lucide-react-native/icons/undo-2";

import type { IconComponent, Tone } from "@/components/ui";

/** The movement types that a user records. The server derives the assignments. */
export const RECORDED_TYPES = ["receipt", "return"] as const;
export type RecordedType = (typeof RECORDED_TYPES)[number];

export const MOVEMENT_ICONS: Record<RecordedType, IconComponent> = {
  receipt: PackagePlus,
  return: Undo2,
};

export const MOVEMENT_TONES: Record<RecordedType, Tone> = { receipt: "info", return: "accent" };
