import CircleAlert from "lucide-react-native/icons/circle-alert";
import CircleCheck from "lucide-react-native/icons/circle-check";
import Info from "lucide-react-native/icons/info";
import type { ReactElement } from "react";
import { AccessibilityInfo, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Toast, { type ToastConfig, type ToastConfigParams } from "react-native-toast-message";

import { joinClasses } from "../joinClasses";
import { Text } from "../text/Text";
import { Icon } from "./Icon";

const TOP_MARGIN = 8;

const TOAST_TYPES = {
  success: { icon: CircleCheck, className: "bg-good", durationMs: 2500 },
  info: { icon: Info, className: "bg-ink", durationMs: 4000 },
  error: { icon: CircleAlert, className: "bg-danger", durationMs: 6000 },
};

type ToastType = keyof typeof TOAST_TYPES;

function renderToast(
  type: ToastType,
  { text1, isVisible }: ToastConfigParams<unknown>,
): ReactElement | null {
  if (!isVisible) return null;
  return (
    // Touches pass through, so a toast never blocks the header's buttons.
    <View
      role="alert"
      className={joinClasses(
        "pointer-events-none min-h-control w-[95%] max-w-md flex-row items-center gap-2.5 rounded-card px-card py-2.5",
        TOAST_TYPES[type].className,
      )}
    >
      <Icon icon={TOAST_TYPES[type].icon} tone="inverse" />
      <Text variant="label" weight="semibold" tone="inverse" className="shrink">
        {text1}
      </Text>
    </View>
  );
}

const toastConfig: ToastConfig = {
  success: (params) => renderToast("success", params),
  info: (params) => renderToast("info", params),
  error: (params) => renderToast("error", params),
};

/** Mounted once, as the last child of the root layout. */
export function ToastHost(): ReactElement {
  const insets = useSafeAreaInsets();
  return <Toast config={toastConfig} topOffset={insets.top + TOP_MARGIN} swipeable={false} />;
}

/** An open dialog covers toasts, so a dialog shows its own errors inline. */
export function showToast(message: string, type: ToastType = "success"): void {
  Toast.show({ type, text1: message, visibilityTime: TOAST_TYPES[type].durationMs });
  AccessibilityInfo.announceForAccessibility(message);
}
