import { router } from "expo-router";
import { useState, type ComponentType, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { ConfirmDialog, SplitView, useIsWideLayout } from "@/components/ui";

import type { EditorProps } from "./editor";

export interface SelectableListProps {
  selectedId: string | null;
  onSelect: (id: string) => void;
}

interface ListWithEditorProps {
  list: ComponentType<SelectableListProps>;
  editor: ComponentType<EditorProps>;
  editorPathname: "/admin/product/[id]" | "/admin/user/[id]";
  /** Shown beside the list while nothing is selected. */
  placeholder: ReactNode;
}

/** A list whose rows open their editor beside it in a wide layout, or else as a route. */
export function ListWithEditor({
  list: List,
  editor: Editor,
  editorPathname,
  placeholder,
}: ListWithEditorProps): ReactElement {
  const { t } = useTranslation("ui");
  const isWide = useIsWideLayout();
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const [blockedSelection, setBlockedSelection] = useState<{ id: string | null } | null>(null);
  const [editorKey, setEditorKey] = useState(0);
  const [isDirty, setIsDirty] = useState(false);

  function remountEditor(id: string | null): void {
    setSelectedId(id);
    setEditorKey((key) => key + 1);
    setIsDirty(false);
    setBlockedSelection(null);
  }

  function requestSelection(id: string | null): void {
    if (id === selectedId) return;
    if (isDirty) setBlockedSelection({ id });
    else remountEditor(id);
  }

  function pushEditorRoute(id: string): void {
    router.push({ pathname: editorPathname, params: { id } });
  }

  const editor = selectedId !== null && (
    <Editor
      key={editorKey}
      id={selectedId}
      onDirtyChange={setIsDirty}
      onSaved={remountEditor}
      onBack={isWide ? undefined : () => requestSelection(null)}
    />
  );

  return (
    <>
      <SplitView
        list={
          <List selectedId={selectedId} onSelect={isWide ? requestSelection : pushEditorRoute} />
        }
        detail={editor || placeholder}
        keepDetail={selectedId !== null}
      />
      <ConfirmDialog
        visible={blockedSelection !== null}
        title={t("discard.title")}
        description={t("discard.description")}
        confirmLabel={t("discard.confirm")}
        cancelLabel={t("discard.cancel")}
        confirmVariant="danger"
        onConfirm={() => remountEditor(blockedSelection?.id ?? null)}
        onClose={() => setBlockedSelection(null)}
      />
    </>
  );
}
