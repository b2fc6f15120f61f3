import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { NEW_RECORD_ID, type EditorProps } from "@/components/admin/editor";
import { EditorFallback } from "@/components/admin/EditorFallback";
import { useUsers } from "@/hooks/api/useUsers";

import { UserForm } from "./UserForm";

export function UserEditor({ id, ...formProps }: EditorProps): ReactElement {
  const { t } = useTranslation("users");
  const query = useUsers();
  const user = query.data?.find((candidate) => candidate.id === id);

  if (user || id === NEW_RECORD_ID) return <UserForm user={user} {...formProps} />;
  return <EditorFallback title={t("title")} query={query} onBack={formProps.onBack} />;
}
