import { StatusBar } from "expo-status-bar";
import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";

import { ConsumedInsets, ToastHost } from "@/components/ui";
import { useOptionalAccount } from "@/hooks/api";

import { OfflineBanner } from "../offline/OfflineBanner";
import { TimePromptHost } from "../offline/TimePromptHost";
import { useIsBannerVisible } from "../offline/useIsBannerVisible";
import { GestureRoot } from "./GestureRoot";
import { IdleLock } from "./IdleLock";

/** The root container of every screen. */
export function AppShell({ children }: { children: ReactNode }): ReactElement {
  const isBannerVisible = useIsBannerVisible();
  const account = useOptionalAccount();

  return (
    <GestureRoot>
      <View className="flex-1 bg-white">
        <StatusBar style={isBannerVisible ? "light" : "dark"} />
        {isBannerVisible && <OfflineBanner />}
        <ConsumedInsets edge={isBannerVisible ? "top" : null}>
          <IdleLock>
            {children}
            {account && <TimePromptHost key={account.id} />}
          </IdleLock>
        </ConsumedInsets>
        <ToastHost />
      </View>
    </GestureRoot>
  );
}
