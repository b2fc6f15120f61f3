import Circle from "lucide-react-native/icons/circle";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import CircleCheck from "lucide-react-native/icons/circle-check";
import CircleDot from "lucide-react-native/icons/circle-dot";
import Pencil from "lucide-react-native/icons/pencil";
import RotateCcw from "lucide-react-native/icons/rotate-ccw";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { memo, type ReactElement } from "react";

import { Icon } from "@/components/ui";
import { useLineValue } from "@/hooks/count/useDraftValue";

import { getLineFlag, type LineProps } from "./lineContent";

const ICONS = {
  blank: { icon: Circle, tone: "ink" },
  active: { icon: CircleDot, tone: "ink" },
  counted: { icon: CircleCheck, tone: "good" },
  recount: { icon: RotateCcw, tone: "info" },
  warning: { icon: TriangleAlert, tone: "warning" },
  correction: { icon: Pencil, tone: "warning" },
  error: { icon: CircleAlert, tone: "danger" },
} as const;

function getIconName(line: LineProps): keyof typeof ICONS {
  const { sheet, product } = line;
  const flag = getLineFlag(line);
  if (flag && flag !== "hint") return flag;
  if (sheet.draft.state.cursorId === product.id) return "active";
  return sheet.draft.getEntry(product.id) ? "counted" : "blank";
}

export const LineIcon = memo(function LineIcon(line: LineProps): ReactElement {
  const iconName = useLineValue(line.sheet.draft, line.product.id, () => getIconName(line));
  return <Icon {...ICONS[iconName]} />;
});
