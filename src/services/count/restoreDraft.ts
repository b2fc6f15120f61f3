import { findOpenSpan, type OutgoingPreview } from "@fournil/domain";

import { createEntry, getEntryQty } from "./entry";
import type { SheetDraft } from "./sheetDraft";
import { getSessionBaselines } from "./sheetRules";

/**
 * Puts a finished outgoing count back into `draft`. Finishing it again moves the cut-off, so each
 * line gets its baseline at the old one: exactly the products moved since then need a recount.
 */
export function restoreDraft(draft: SheetDraft, preview: OutgoingPreview, cursorId?: string): void {
  const baselines = getSessionBaselines(findOpenSpan(preview.timeline)?.lines ?? []);
  for (const { product, qty } of preview.lines) {
    const baseline = baselines.get(product.id) ?? 0;
    const entry = draft.getEntry(product.id);
    const isCurrent = entry !== null && getEntryQty(entry) === qty;
    draft.setEntry(product.id, isCurrent ? { ...entry, baseline } : createEntry(qty, baseline));
  }
  if (cursorId) draft.moveCursor(cursorId);
}
