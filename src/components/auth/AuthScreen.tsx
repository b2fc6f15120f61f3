import { StatusBar } from "expo-status-bar";
import Languages from "lucide-react-native/icons/languages";
import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";

import { BrandHeader, Chip, Screen, Text } from "@/components/ui";
import { LANGUAGE_NAMES, setLanguage, useLanguage } from "@/locales";

import { useIsKeyboardVisible } from "./useIsKeyboardVisible";

interface AuthScreenProps {
  title: string;
  subtitle?: string | null;
  compact?: boolean;
  /** Shown at the bottom, beside the language switch. */
  status?: ReactNode;
  children: ReactNode;
}

function LanguageSwitch(): ReactElement {
  const otherLanguage = useLanguage() === "fr" ? "en" : "fr";
  return (
    <Chip
      label={LANGUAGE_NAMES[otherLanguage]}
      icon={Languages}
      onPress={() => setLanguage(otherLanguage)}
    />
  );
}

/** The branded frame of the screens before sign-in. Its logo shrinks to make room for the keyboard. */
export function AuthScreen({
  title,
  subtitle,
  compact = false,
  status,
  children,
}: AuthScreenProps): ReactElement {
  const isKeyboardVisible = useIsKeyboardVisible();

  return (
    <Screen
      width="narrow"
      padded={false}
      banner={<BrandHeader compact={compact || isKeyboardVisible} />}
    >
      <StatusBar style="light" />
      <View className="grow gap-3.5 px-5 pt-2">
        <View className="gap-0.5">
          <Text role="heading" variant="title">
            {title}
          </Text>
          {subtitle ? (
            <Text variant="caption" tone="muted">
              {subtitle}
            </Text>
          ) : null}
        </View>
        {children}
        <View className="mt-auto flex-row flex-wrap items-center justify-between gap-x-2">
          <View className="max-w-full">{status}</View>
          <LanguageSwitch />
        </View>
      </View>
    </Screen>
  );
}
