import { LIMITS } from "@fournil/domain";
import User from "lucide-react-native/icons/user";
import { useRef, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View, type TextInput } from "react-native";

import { Notice, TextField } from "@/components/ui";
import { switchAccount, useApiMutation } from "@/hooks/api";
import { useAccountStore } from "@/stores/accountStore";
import { useServerStore } from "@/stores/serverStore";

import { AuthScreen } from "./AuthScreen";
import { LinkBadge } from "./LinkBadge";
import { PinForm } from "./PinForm";
import { RecentUsernames } from "./RecentUsernames";

/** The first screen of a cold start, so it validates its two fields without loading zod. */
export function SignInScreen(): ReactElement {
  const { t } = useTranslation(["auth", "errors"]);
  const businessName = useServerStore((state) => state.server?.businessName);
  const wasTokenRejected = useAccountStore((state) => state.wasTokenRejected);
  const signIn = useApiMutation("signIn");
  const pinInputRef = useRef<TextInput>(null);
  const [username, setUsername] = useState("");
  const [isUsernameMissing, setIsUsernameMissing] = useState(false);

  function changeUsername(text: string): void {
    setUsername(text);
    setIsUsernameMissing(false);
    signIn.reset();
  }

  function selectUsername(recentUsername: string): void {
    changeUsername(recentUsername);
    pinInputRef.current?.focus();
  }

  function validateUsername(): boolean {
    const isMissing = username.trim() === "";
    setIsUsernameMissing(isMissing);
    return !isMissing;
  }

  async function submitPin(pin: string): Promise<void> {
    switchAccount(await signIn.mutateAsync({ body: { username, pin } }));
  }

  return (
    <AuthScreen title={t("signIn.title")} subtitle={businessName} status={<LinkBadge />}>
      {wasTokenRejected && <Notice>{t("errors:codes.unauthenticated")}</Notice>}
      <View>
        <TextField
          label={t("username")}
          icon={User}
          value={username}
          onChange={changeUsername}
          error={isUsernameMissing ? t("signIn.usernameRequired") : undefined}
          maxLength={LIMITS.usernameLength}
          autoCapitalize="none"
          autoComplete="off"
          autoCorrect={false}
          returnKeyType="next"
          blurOnSubmit={false}
          onSubmitEditing={() => pinInputRef.current?.focus()}
        />
        <RecentUsernames typedUsername={username} onSelect={selectUsername} />
      </View>
      <PinForm
        inputRef={pinInputRef}
        submitLabel={t("signIn.submit")}
        wrongPinMessage={t("signIn.wrongCredentials")}
        mutation={signIn}
        validate={validateUsername}
        onSubmit={submitPin}
      />
    </AuthScreen>
  );
}
