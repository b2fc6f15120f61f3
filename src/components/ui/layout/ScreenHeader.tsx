import ArrowLeft from "lucide-react-native/icons/arrow-left";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { IconButton } from "../controls/IconButton";
import { navigateBack } from "../navigation/navigateBack";
import { Text } from "../text/Text";

export interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  /** Shows a back button that returns to the previous screen. */
  back?: boolean;
  /** Shows a back button with this handler instead. */
  onBack?: () => void;
  right?: ReactNode;
}

export function ScreenHeader({
  title,
  subtitle,
  back,
  onBack,
  right,
}: ScreenHeaderProps): ReactElement {
  const { t } = useTranslation();

  return (
    <View className="min-h-16 flex-row items-center gap-2 px-gutter pb-2.5 pt-3">
      {(back || onBack) && (
        <IconButton
          icon={ArrowLeft}
          label={t("back")}
          onPress={onBack ?? navigateBack}
          className="-ml-2.5 -mr-1.5"
        />
      )}
      <View className="flex-1">
        <Text role="heading" variant="title" numberOfLines={2}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" tone="muted" numberOfLines={2}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      {right ? <View className="max-w-[45%] flex-row items-center">{right}</View> : null}
    </View>
  );
}
