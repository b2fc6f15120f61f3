import { create } from "zustand";

import type { FinishedCount, SessionEnding } from "./serviceChangeStore";

/** The sheets that a seller's layout mounts in advance. */
export type HostedSheet = "opening" | "quick" | "outgoing";

interface CountFlowState {
  activeSheet: HostedSheet | null;
  /** What the seller chose on their home screen, until the count is finished. */
  ending: SessionEnding;
  /** The opening count that is being reviewed. */
  openingCount: FinishedCount | null;
}

const INITIAL_STATE: CountFlowState = { activeSheet: null, ending: "handover", openingCount: null };

export const useCountFlowStore = create<CountFlowState>(() => INITIAL_STATE);

export function resetCountFlow(): void {
  useCountFlowStore.setState(INITIAL_STATE);
}
