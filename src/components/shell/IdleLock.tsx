import { useEffect, type ReactElement, type ReactNode } from "react";
import { AppState, Keyboard, View } from "react-native";

import { DialogsHiddenContext, joinClasses } from "@/components/ui";
import { useOptionalAccount } from "@/hooks/api";
import { IDLE_RESOLUTION_MS, lockIfIdle, recordActivity, useIdleStore } from "@/stores/idleStore";

import { LockScreen } from "../auth/LockScreen";
import { subscribeToInput } from "./subscribeToInput";

function startIdleDetection(): () => void {
  const timer = setInterval(lockIfIdle, IDLE_RESOLUTION_MS);
  const appStateSubscription = AppState.addEventListener("change", lockIfIdle);
  const unsubscribeFromInput = subscribeToInput(recordActivity);
  return () => {
    clearInterval(timer);
    appStateSubscription.remove();
    unsubscribeFromInput();
  };
}

/** Hides an idle administrator's screens behind their PIN. They stay mounted, with what was typed. */
export function IdleLock({ children }: { children: ReactNode }): ReactElement {
  const isAdmin = useOptionalAccount()?.role === "admin";
  const isLocked = useIdleStore((state) => state.isLocked) && isAdmin;

  useEffect(() => (isAdmin ? startIdleDetection() : undefined), [isAdmin]);

  useEffect(() => {
    if (isLocked) Keyboard.dismiss();
  }, [isLocked]);

  return (
    <View className="flex-1">
      <View
        aria-hidden={isLocked}
        className={joinClasses("flex-1", isLocked && "web:hidden")}
        onTouchStart={isAdmin ? recordActivity : undefined}
      >
        <DialogsHiddenContext value={isLocked}>{children}</DialogsHiddenContext>
      </View>
      {isLocked && (
        <View className="absolute inset-0">
          <LockScreen />
        </View>
      )}
    </View>
  );
}
