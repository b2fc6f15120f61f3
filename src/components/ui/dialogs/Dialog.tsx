import X from "lucide-react-native/icons/x";
import { useContext, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import {
  Keyboard,
  KeyboardAvoidingView,
  Pressable,
  ScrollView,
  StyleSheet,
  View,
} from "react-native";
import Modal from "react-native-modal";

import { IconButton } from "../controls/IconButton";
import { KEYBOARD_SCROLL_PROPS } from "../layout/keyboardScrollProps";
import { Text } from "../text/Text";
import { DialogsHiddenContext } from "./DialogsHiddenContext";

const FADE_DURATION_MS = 120;

const styles = StyleSheet.create({
  modal: { margin: 0 },
  keyboardArea: { flex: 1, justifyContent: "center", pointerEvents: "box-none" },
});

export interface DialogProps {
  visible: boolean;
  title: string;
  description?: string;
  /** Called by the dismiss button, Android's back button and the Escape key. */
  onClose: () => void;
  /** Called when the opening animation has finished. */
  onShow?: () => void;
  children?: ReactNode;
  /** Buttons that stay visible below the scrolling content. */
  footer?: ReactNode;
}

/** A centred modal. Its children are unmounted while it is hidden, which resets their state. */
export function Dialog({
  visible,
  title,
  description,
  onClose,
  onShow,
  children,
  footer,
}: DialogProps): ReactElement | null {
  const { t } = useTranslation("ui");
  const areDialogsHidden = useContext(DialogsHiddenContext);
  if (!visible || areDialogsHidden) return null;

  return (
    <Modal
      isVisible
      aria-label={title}
      animationIn="fadeIn"
      animationInTiming={FADE_DURATION_MS}
      // The library's backdrop has a measured size, which does not follow a resized window.
      hasBackdrop={false}
      statusBarTranslucent
      onBackButtonPress={onClose}
      onModalShow={() => onShow?.()}
      style={styles.modal}
    >
      {/* A backdrop press only hides the keyboard, so an accidental one discards no input. */}
      <Pressable
        aria-hidden
        tabIndex={-1}
        onPress={Keyboard.dismiss}
        className="absolute inset-0 bg-ink opacity-55"
      />
      <KeyboardAvoidingView behavior="padding" style={styles.keyboardArea}>
        <View className="mb-3 mt-14 w-full max-w-md shrink self-center px-1.5 min-[360px]:px-gutter">
          <View className="shrink rounded-dialog bg-white">
            <View className="flex-row items-start pl-card pr-1 pt-1.5">
              <Text
                role="heading"
                aria-level={2}
                variant="heading"
                weight="bold"
                className="flex-1 py-2.5"
              >
                {title}
              </Text>
              <IconButton icon={X} tone="muted" label={t("dismiss")} onPress={onClose} />
            </View>
            <ScrollView
              {...KEYBOARD_SCROLL_PROPS}
              alwaysBounceVertical={false}
              contentContainerClassName="gap-3 px-card pb-card"
            >
              {description ? <Text tone="muted">{description}</Text> : null}
              {children}
            </ScrollView>
            {footer ? <View className="gap-2 px-card pb-card">{footer}</View> : null}
          </View>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}
