import type { Command, CommandContext } from "../commands/context";
import { applyChanges, type LedgerChanges } from "../ledger/changes";
import { affectsStock, isReviewStep, updateTimeline } from "../ledger/timeline";
import type { Timeline } from "../ledger/types";
import { reconcileAssignments } from "./assignments";
import { reconcileDisputes } from "./disputes";
import { assertFrozenSessionsUnchanged, assertStockCovers } from "./invariants";
import { listResultChanges } from "./result-changes";

export type CommandResult = { timeline: Timeline; changes: LedgerChanges };

/**
 * Runs `command`, checks the invariants that hold for every command, and adds the records that
 * follow from it. `before` must have a span for every session that the command can affect.
 */
export function executeCommand(
  before: Timeline,
  command: Command,
  context: CommandContext,
): CommandResult {
  const decision = command(before, context);
  const after = updateTimeline(before, decision.changes);
  assertFrozenSessionsUnchanged(before, after);
  assertStockCovers(decision.changes, before, after);
  const isStockChange = affectsStock(decision.changes) && !isReviewStep(before, decision.changes);
  const consequences: LedgerChanges = {
    movementBatches: isStockChange ? reconcileAssignments(after, context) : [],
    disputes: isStockChange ? reconcileDisputes(after, context) : [],
    resultChanges: listResultChanges(decision, before, after, context),
  };
  return {
    timeline: updateTimeline(after, consequences),
    changes: applyChanges(decision.changes, consequences),
  };
}
