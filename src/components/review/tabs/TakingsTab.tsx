import { isSessionWritable, type SessionDetail } from "@fournil/domain";
import { router } from "expo-router";
import Plus from "lucide-react-native/icons/plus";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { SlipButton } from "@/components/session/SlipButton";
import { PaymentList } from "@/components/takings/PaymentList";
import { Button } from "@/components/ui";

import { ExcuseList } from "./ExcuseList";

export function TakingsTab({ session }: { session: SessionDetail }): ReactElement {
  const { t } = useTranslation("review");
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
          size="sm"
          onPress={() => router.push(formPath)}
        />
      )}
      <ExcuseList session={session} />
      <SlipButton session={session} />
    </View>
  );
}
