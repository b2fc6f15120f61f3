import { getActiveLockEnd, type Role, type User } from "@fournil/domain";
import Lock from "lucide-react-native/icons/lock";
import Package from "lucide-react-native/icons/package";
import Plus from "lucide-react-native/icons/plus";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import Store from "lucide-react-native/icons/store";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { NEW_RECORD_ID } from "@/components/admin/editor";
import type { SelectableListProps } from "@/components/admin/ListWithEditor";
import { QueryFallback } from "@/components/shell/QueryFallback";
import {
  Badge,
  Button,
  CardList,
  ListRow,
  Notice,
  Screen,
  type IconComponent,
  type Tone,
} from "@/components/ui";
import { useAccount, useServerNow } from "@/hooks/api";
import { useUsers } from "@/hooks/api/useUsers";

const TILE_BY_ROLE: Record<Role, { icon: IconComponent; tone: Tone }> = {
  admin: { icon: ShieldCheck, tone: "good" },
  clerk: { icon: Package, tone: "info" },
  seller: { icon: Store, tone: "accent" },
};

export function UserList({ selectedId, onSelect }: SelectableListProps): ReactElement {
  const { t } = useTranslation(["users", "common"]);
  const account = useAccount();
  const now = useServerNow();
  const query = useUsers();
  const users = query.data ?? [];
  const activeUsers = users.filter(({ active }) => active);
  const inactiveUsers = users.filter(({ active }) => !active);

  function renderBadge(user: User): ReactElement | null {
    if (!user.active) return <Badge label={t("badges.inactive")} />;
    if (getActiveLockEnd(user, now)) {
      return <Badge label={t("badges.locked")} tone="warning" icon={Lock} />;
    }
    return user.id === account.id ? <Badge label={t("badges.self")} tone="good" /> : null;
  }

  function renderRow({ item: user }: { item: User }): ReactElement {
    const { icon, tone } = TILE_BY_ROLE[user.role];
    const role = t(`common:roles.${user.role}`);
    return (
      <ListRow
        icon={icon}
        iconTone={user.active ? tone : "neutral"}
        title={user.name}
        subtitle={user.section ? `${role} · ${t(`common:sections.${user.section}`)}` : role}
        right={renderBadge(user)}
        selected={user.id === selectedId || undefined}
        onPress={() => onSelect(user.id)}
      />
    );
  }

  return (
    <Screen
      title={t("title")}
      subtitle={query.data && t("activeCount", { count: activeUsers.length })}
      right={
        <Button
          size="sm"
          icon={Plus}
          label={t("common:add")}
          accessibilityLabel={t("add")}
          onPress={() => onSelect(NEW_RECORD_ID)}
        />
      }
      scroll={false}
    >
      <CardList
        data={[...activeUsers, ...inactiveUsers]}
        keyExtractor={({ id }) => id}
        renderItem={renderRow}
        empty={<QueryFallback query={query} />}
        footer={users.length === 1 && <Notice>{t("noStaff")}</Notice>}
        testID="user-list"
      />
    </Screen>
  );
}
