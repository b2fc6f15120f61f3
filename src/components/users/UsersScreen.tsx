import Users from "lucide-react-native/icons/users";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ListWithEditor } from "@/components/admin/ListWithEditor";
import { EmptyState } from "@/components/ui";

import { UserEditor } from "./UserEditor";
import { UserList } from "./UserList";

export function UsersScreen(): ReactElement {
  const { t } = useTranslation("users");
  return (
    <ListWithEditor
      list={UserList}
      editor={UserEditor}
      editorPathname="/admin/user/[id]"
      placeholder={
        <EmptyState
          icon={Users}
          title={t("noSelection.title")}
          description={t("noSelection.hint")}
        />
      }
    />
  );
}
