import { SECTIONS, type Section } from "@fournil/domain";
import Croissant from "lucide-react-native/icons/croissant";
import Wheat from "lucide-react-native/icons/wheat";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Card, ResultMark, Screen, Text, type IconComponent } from "@/components/ui";
import { useSectionTimeline } from "@/hooks/api";

import { useDutyDescription } from "../useDutyDescription";

const SECTION_ICONS: Record<Section, IconComponent> = { bakery: Wheat, pastry: Croissant };

function SectionCard({
  section,
  onPress,
}: {
  section: Section;
  onPress: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const dutyDescription = useDutyDescription(useSectionTimeline(section).timeline);
  return (
    <Card onPress={onPress} className="min-h-28 flex-row items-center gap-4">
      <ResultMark icon={SECTION_ICONS[section]} tone="accent" size="md" />
      <View className="flex-1">
        <Text variant="title">{t(`sections.${section}`)}</Text>
        <Text variant="label" tone="muted">
          {dutyDescription}
        </Text>
      </View>
    </Card>
  );
}

interface SectionChoiceProps {
  title: string;
  onSelect: (section: Section) => void;
}

export function SectionChoice({ title, onSelect }: SectionChoiceProps): ReactElement {
  const { t } = useTranslation("clerk");
  return (
    <Screen back title={title} subtitle={t("form.chooseSection")} testID="section-choice">
      {SECTIONS.map((section) => (
        <SectionCard key={section} section={section} onPress={() => onSelect(section)} />
      ))}
    </Screen>
  );
}
