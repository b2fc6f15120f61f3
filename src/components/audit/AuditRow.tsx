import type { AuditAction, AuditEntity, AuditEntry } from "@fournil/domain";
import ArrowDownUp from "lucide-react-native/icons/arrow-down-up";
import ArrowLeftRight from "lucide-react-native/icons/arrow-left-right";
import Banknote from "lucide-react-native/icons/banknote";
import ClipboardCheck from "lucide-react-native/icons/clipboard-check";
import Croissant from "lucide-react-native/icons/croissant";
import KeyRound from "lucide-react-native/icons/key-round";
import ListChecks from "lucide-react-native/icons/list-checks";
import Settings from "lucide-react-native/icons/settings";
import User from "lucide-react-native/icons/user";
import { memo, type ReactElement } from "react";
import { View } from "react-native";

import { IconTile, Text, useIsWideLayout, type IconComponent, type Tone } from "@/components/ui";
import { useServerStore } from "@/stores/serverStore";

import type { AuditContext } from "./auditSnapshot";
import { buildAuditSentence } from "./buildAuditSentence";
import { listAuditDetails } from "./listAuditDetails";

const TILE_BY_ENTITY: Record<AuditEntity, { icon: IconComponent; tone: Tone }> = {
  session: { icon: ArrowLeftRight, tone: "accent" },
  count: { icon: ListChecks, tone: "accent" },
  movement: { icon: ArrowDownUp, tone: "info" },
  payment: { icon: Banknote, tone: "good" },
  review: { icon: ClipboardCheck, tone: "info" },
  product: { icon: Croissant, tone: "accent" },
  user: { icon: User, tone: "neutral" },
  access: { icon: KeyRound, tone: "neutral" },
  system: { icon: Settings, tone: "neutral" },
};

const WARNING_ACTIONS: AuditAction[] = ["wrong_pin_entered", "account_locked", "entry_refused"];

interface AuditRowProps {
  entry: AuditEntry;
  context: AuditContext;
}

export const AuditRow = memo(function AuditRow({ entry, context }: AuditRowProps): ReactElement {
  const { t, format } = context;
  const isOwnDevice = useServerStore((state) => state.deviceId === entry.deviceId);
  const { icon, tone } = TILE_BY_ENTITY[entry.entity];
  const showsDevice = entry.entity === "access" && entry.deviceId !== null;
  const isWide = useIsWideLayout();

  const details = listAuditDetails(entry, context).map(({ label, before, after }) => (
    <Text key={label} variant="caption">
      {before === null ? t("value", { label, after }) : t("change", { label, before, after })}
    </Text>
  ));

  return (
    <View className="flex-row items-start gap-2.5 px-3.5 py-2.5" testID="audit-entry">
      <IconTile icon={icon} tone={WARNING_ACTIONS.includes(entry.action) ? "warning" : tone} />
      <View className="flex-1 gap-0.5">
        <Text variant="label" weight="semibold">
          {buildAuditSentence(entry, context)}
        </Text>
        {!isWide && details}
        <Text variant="caption" tone="muted">
          {format.formatDayAndTime(entry.at, "date")}
          {showsDevice && ` · ${t(isOwnDevice ? "ownDevice" : "otherDevice")}`}
        </Text>
      </View>
      {isWide && <View className="w-2/5 gap-0.5">{details}</View>}
    </View>
  );
});
