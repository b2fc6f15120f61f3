import type { ReactElement } from "react";

import { useOutboxActions, type OutboxEntry } from "@/hooks/api";

import { TimeDialog } from "./TimeDialog";
import { useWriteDescription } from "./useWriteDescription";

interface EntryTimeDialogProps {
  entry: OutboxEntry;
  onClose: () => void;
}

export function EntryTimeDialog({ entry, onClose }: EntryTimeDialogProps): ReactElement {
  const { title, details } = useWriteDescription(entry.write);
  const { confirmEntryTime } = useOutboxActions();

  function submitTime(occurredAt: string | null): void {
    if (occurredAt) void confirmEntryTime(entry.id, occurredAt);
    onClose();
  }

  return (
    <TimeDialog
      subject={`${title} · ${details}`}
      suggestedTime={entry.occurredAt}
      submit={submitTime}
    />
  );
}
