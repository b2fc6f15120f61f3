import { router } from "expo-router";
import KeyRound from "lucide-react-native/icons/key-round";
import LogOut from "lucide-react-native/icons/log-out";
import User from "lucide-react-native/icons/user";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { LiveBadge } from "@/components/offline/LiveBadge";
import {
  Button,
  ListRow,
  Notice,
  RowGroup,
  Screen,
  SectionHeading,
  SegmentedControl,
  Text,
} from "@/components/ui";
import { signOut, useAccount, useOutboxEntries, useShop } from "@/hooks/api";
import { LANGUAGE_NAMES, LANGUAGES, setLanguage, useLanguage } from "@/locales";
import { isUnsent } from "@/stores/outboxStore";
import { joinDetails } from "@/utils/joinDetails";

import { ChangePinDialog } from "./ChangePinDialog";

const LANGUAGE_OPTIONS = LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] }));

export function ProfileScreen({ back }: { back?: boolean }): ReactElement {
  const { t } = useTranslation(["seller", "common"]);
  const { id, name, username, role, section } = useAccount();
  const { businessName } = useShop().settings;
  const language = useLanguage();
  const [isChangingPin, setIsChangingPin] = useState(false);
  const unsentCount = useOutboxEntries().filter(
    (entry) => entry.actor.id === id && isUnsent(entry),
  ).length;
  const details = [t(`common:roles.${role}`), section && t(`common:sections.${section}`), username];

  const footer = (
    <>
      <Text variant="caption" tone="muted" align="center">
        {role === "seller" ? t("profile.sellerSignOutHint") : t("profile.signOutHint")}
      </Text>
      <Button label={t("profile.signOut")} icon={LogOut} variant="outline" onPress={signOut} />
    </>
  );

  return (
    <Screen
      title={t("profile.title")}
      subtitle={businessName}
      back={back}
      right={<LiveBadge />}
      footer={footer}
    >
      <RowGroup>
        <ListRow icon={User} iconTone="accent" title={name} subtitle={joinDetails(...details)} />
        <ListRow
          icon={KeyRound}
          title={t("profile.changePin")}
          onPress={() => setIsChangingPin(true)}
        />
      </RowGroup>
      <SectionHeading title={t("profile.language")} />
      <SegmentedControl
        label={t("profile.language")}
        options={LANGUAGE_OPTIONS}
        value={language}
        onChange={setLanguage}
      />
      {unsentCount > 0 && (
        <Notice tone="warning" onPress={() => router.push("/outbox")}>
          {t("profile.unsent", { count: unsentCount })}
        </Notice>
      )}
      {isChangingPin && <ChangePinDialog onClose={() => setIsChangingPin(false)} />}
    </Screen>
  );
}
