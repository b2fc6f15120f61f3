import { formatShortSeal, type SessionDetail } from "@fournil/domain";
import Hourglass from "lucide-react-native/icons/hourglass";
import Lock from "lucide-react-native/icons/lock";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useProductLabels } from "@/components/movements/useProductLabels";
import { DutyActions } from "@/components/shelves/DutyActions";
import { Notice } from "@/components/ui";
import { useShop } from "@/hooks/api";
import { useFormat } from "@/hooks/useFormat";

import { WaitReasons } from "./closing/WaitReasons";
import { useWarningDescription } from "./useWarningDescription";

function StateNotice({ session }: { session: SessionDetail }): ReactElement | null {
  const { t } = useTranslation("review");
  const { getStaffName } = useShop();
  const { formatDayAndTime } = useFormat();
  const { closedAt, validatedAt, seal } = session;

  if (closedAt) {
    return (
      <Notice
        tone="neutral"
        icon={Lock}
        lead={seal ? t("notices.seal", { seal: formatShortSeal(seal) }) : undefined}
      >
        {t("notices.closed", {
          name: getStaffName(session.closedBy),
          time: formatDayAndTime(closedAt),
        })}
      </Notice>
    );
  }
  if (validatedAt) {
    return (
      <Notice tone="good">
        {t("notices.validated", {
          name: getStaffName(session.validatedBy),
          time: formatDayAndTime(validatedAt),
        })}
      </Notice>
    );
  }
  if (session.state !== "open") return null;

  const waitingHandover = session.handovers.find(({ cancelledAt }) => !cancelledAt);
  return (
    <>
      {waitingHandover && <Notice icon={Hourglass}>{t("notices.handoverWaiting")}</Notice>}
      <DutyActions section={session.section} waitingHandover={waitingHandover} />
    </>
  );
}

/** The session's state in words, its warnings, and the reasons to wait before closing it. */
export function SessionNotices({ session }: { session: SessionDetail }): ReactElement {
  const { t } = useTranslation("review");
  const describeWarning = useWarningDescription();
  const { describeProducts } = useProductLabels();

  return (
    <>
      <StateNotice session={session} />
      {session.warnings.map((warning) =>
        warning.code === "price_change_uncounted" && !session.cutOffAt ? (
          <Notice key={warning.code} icon={Hourglass} lead={t("notices.quickCountLead")}>
            {t("notices.quickCount", { products: describeProducts(warning.productIds) })}
          </Notice>
        ) : (
          <Notice
            key={warning.code}
            tone={session.validatedAt ? "neutral" : "warning"}
            lead={t(`warnings.${warning.code}.title`)}
            testID="review-warning"
          >
            {describeWarning(warning)}
          </Notice>
        ),
      )}
      <WaitReasons session={session} />
    </>
  );
}
