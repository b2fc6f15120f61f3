import type { Section } from "@fournil/domain";
import UserCheck from "lucide-react-native/icons/user-check";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Notice } from "@/components/ui";
import { useShop } from "@/hooks/api";

import type { RecordedType } from "../movementTypes";

interface RecipientNoticeProps {
  type: RecordedType;
  section: Section;
  /** Null when nobody is on duty. */
  sellerId: string | null;
  step: "confirmation" | "result";
}

/** Says whose stock a movement changes. */
export function RecipientNotice({
  type,
  section,
  sellerId,
  step,
}: RecipientNoticeProps): ReactElement {
  const { t } = useTranslation(["clerk", "common"]);
  const { getStaffName } = useShop();

  if (sellerId) {
    return (
      <Notice
        tone="good"
        icon={UserCheck}
        lead={t(`${type}.${step}`, { name: getStaffName(sellerId) })}
      />
    );
  }
  const values = { section: t(`common:sections.${section}`) };
  if (type === "return") return <Notice>{t("return.fromShelf", values)}</Notice>;
  return (
    <Notice tone="warning" lead={`${t("badges.unassigned")}.`}>
      {t("unassigned.description", values)}
    </Notice>
  );
}
