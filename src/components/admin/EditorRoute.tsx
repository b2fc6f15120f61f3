import { useLocalSearchParams } from "expo-router";
import { useState, type ComponentType, type ReactElement } from "react";

import { DiscardGuard, navigateBack } from "@/components/ui";

import type { EditorProps } from "./editor";

/** Shows `editor` for the route's `id` parameter, and goes back once it has saved. */
export function EditorRoute({
  editor: Editor,
}: {
  editor: ComponentType<EditorProps>;
}): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const [isDirty, setIsDirty] = useState(false);

  function closeSavedEditor(): void {
    setIsDirty(false);
    navigateBack();
  }

  return (
    <>
      <Editor
        key={id}
        id={id}
        onDirtyChange={setIsDirty}
        onSaved={closeSavedEditor}
        onBack={navigateBack}
      />
      <DiscardGuard dirty={isDirty} />
    </>
  );
}
