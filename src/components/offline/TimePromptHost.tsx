import { useState, type ReactElement } from "react";

import { useAccount } from "@/hooks/api";
import { useOutboxStore } from "@/stores/outboxStore";
import { useTimePromptStore } from "@/stores/timePromptStore";

import { EntryTimeDialog } from "./EntryTimeDialog";
import { TimeDialog } from "./TimeDialog";

/** Asks when a count being signed, or one of the user's undated entries, happened. */
export function TimePromptHost(): ReactElement | null {
  const account = useAccount();
  const prompt = useTimePromptStore((state) => state.prompt);
  const entry = useOutboxStore((state) =>
    state.entries.find(({ status, actor }) => status === "undated" && actor.id === account.id),
  );
  const [askedEntryId, setAskedEntryId] = useState<string | null>(null);

  if (prompt) return <TimeDialog key={prompt.suggestedTime} {...prompt} />;
  if (!entry || entry.id === askedEntryId) return null;
  return <EntryTimeDialog key={entry.id} entry={entry} onClose={() => setAskedEntryId(entry.id)} />;
}
