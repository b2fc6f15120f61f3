import { SECTIONS, SESSION_STATES, type Section, type SessionState } from "@fournil/domain";
import { router, useLocalSearchParams } from "expo-router";

export type SessionFilters = {
  state?: SessionState;
  section?: Section;
  sellerId?: string;
  from?: string;
  to?: string;
};

export interface SessionFilterState {
  filters: SessionFilters;
  /** An undefined value removes its filter. */
  updateFilters: (changes: SessionFilters) => void;
}

/** The list's filters, kept in the URL. A URL without any selects the sessions to review. */
export function useSessionFilters(): SessionFilterState {
  const { state, section, sellerId, from, to } =
    useLocalSearchParams<Partial<Record<keyof SessionFilters, string>>>();
  const isDefault = !(state || sellerId || from || to);
  const filters: SessionFilters = {
    state: isDefault ? "handed_over" : SESSION_STATES.find((value) => value === state),
    section: SECTIONS.find((value) => value === section),
    sellerId: sellerId || undefined,
    from: from || undefined,
    to: to || undefined,
  };

  function updateFilters(changes: SessionFilters): void {
    const updated = { ...filters, ...changes };
    router.setParams({ ...updated, state: updated.state ?? "all" });
  }

  return { filters, updateFilters };
}
