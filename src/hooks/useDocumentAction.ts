import { useState } from "react";

import { printDocument, shareDocument, type SafeHtml } from "@/services/print";

export type DocumentAction = "print" | "share";

interface DocumentActionRunner {
  runningAction: DocumentAction | null;
  /** `title` names the shared file. Calls `onError` instead of rejecting. */
  runAction: (action: DocumentAction, page: SafeHtml, title: string) => Promise<void>;
}

export function useDocumentAction(onError: () => void): DocumentActionRunner {
  const [runningAction, setRunningAction] = useState<DocumentAction | null>(null);

  async function runAction(action: DocumentAction, page: SafeHtml, title: string): Promise<void> {
    setRunningAction(action);
    try {
      if (action === "print") await printDocument(page);
      else await shareDocument(page, title);
    } catch {
      onError();
    }
    setRunningAction(null);
  }

  return { runningAction, runAction };
}
