import { create } from "zustand";

export interface TimePrompt {
  /** The translated name of what happened. */
  subject: string;
  /** On the server's clock, like the answer. */
  suggestedTime: string;
  submit: (occurredAt: string | null) => void;
}

export const useTimePromptStore = create<{ prompt: TimePrompt | null }>(() => ({ prompt: null }));

export function cancelTimePrompt(): void {
  useTimePromptStore.getState().prompt?.submit(null);
}

/** Asks the user when something happened. Resolves with null when they cancel. */
export function promptForTime(subject: string, suggestedTime: string): Promise<string | null> {
  cancelTimePrompt();
  return new Promise((resolve) => {
    function submit(occurredAt: string | null): void {
      useTimePromptStore.setState({ prompt: null });
      resolve(occurredAt);
    }
    useTimePromptStore.setState({ prompt: { subject, suggestedTime, submit } });
  });
}
