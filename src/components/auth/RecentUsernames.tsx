import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Chip, ChipRow, Text } from "@/components/ui";
import { useServerStore } from "@/stores/serverStore";

interface RecentUsernamesProps {
  typedUsername: string;
  onSelect: (username: string) => void;
}

export function RecentUsernames({
  typedUsername,
  onSelect,
}: RecentUsernamesProps): ReactElement | null {
  const { t } = useTranslation("auth");
  const usernames = useServerStore((state) => state.recentUsernames);
  if (usernames.length === 0) return null;

  return (
    <ChipRow>
      {usernames.map((username) => (
        <Chip
          key={username}
          label={username}
          selected={username === typedUsername.trim().toLowerCase()}
          onPress={() => onSelect(username)}
        />
      ))}
      <Text variant="caption" tone="muted">
        {t("signIn.recent")}
      </Text>
    </ChipRow>
  );
}
