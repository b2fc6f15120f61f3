import { isSessionWritable, type Excuse, type SessionDetail } from "@fournil/domain";
import { router } from "expo-router";
import HandCoins from "lucide-react-native/icons/hand-coins";
import Plus from "lucide-react-native/icons/plus";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { ExcuseList } from "@/components/session/ExcuseList";
import { SlipButton } from "@/components/session/SlipButton";
import { PaymentList } from "@/components/takings/PaymentList";
import { Button } from "@/components/ui";

import { ExcuseDialog } from "./ExcuseDialog";

export function TakingsTab({ session }: { session: SessionDetail }): ReactElement {
  const { t } = useTranslation("review");
  const [excuseDialog, setExcuseDialog] = useState<{ editedExcuse?: Excuse } | null>(null);
  const canExcuse = session.state === "handed_over";
  const isWritable = isSessionWritable(session.state);
  const formPath = `/admin/session/${session.id}/takings`;

  return (
    <View className="gap-2.5">
      <PaymentList
        payments={session.payments}
        onEdit={isWritable ? ({ id }) => router.push(`${formPath}?paymentId=${id}`) : undefined}
      />
      {isWritable && (
        <Button
          label={t("takings.add")}
          icon={Plus}
          variant="outline"
          onPress={() => router.push(formPath)}
        />
      )}
      <ExcuseList
        excuses={session.excuses}
        onEdit={canExcuse ? (editedExcuse) => setExcuseDialog({ editedExcuse }) : undefined}
      />
      {canExcuse && session.totals.remainingShortfall > 0 && (
        <Button
          label={t("excuse.title")}
          icon={HandCoins}
          variant="outline"
          onPress={() => setExcuseDialog({})}
        />
      )}
      <SlipButton session={session} />
      {excuseDialog && (
        <ExcuseDialog session={session} {...excuseDialog} onClose={() => setExcuseDialog(null)} />
      )}
    </View>
  );
}
