import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { OwnExplanationScreen } from "@/components/seller/OwnExplanationScreen";

export default function ExplanationRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <OwnExplanationScreen sessionId={id} />;
}
