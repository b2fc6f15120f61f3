import {
  compareStrings,
  findPeriodAt,
  listPricedMovements,
  type Ledger,
  type MovementView,
  type Timeline,
  type TimeRange,
} from "@fournil/domain";

export interface ListedMovement extends MovementView {
  /** True until the server has booked it. Its line ids are provisional meanwhile. */
  isPending?: boolean;
}

interface DeviceSection {
  /** The section's ledger as the server last sent it. */
  serverLedger: Ledger;
  /** The same ledger with this device's pending writes laid over it. */
  timeline: Timeline;
}

function listDeviceMovements({ serverLedger, timeline }: DeviceSection): ListedMovement[] {
  const bookedIds = new Set(serverLedger.movementBatches.map(({ id }) => id));
  return listPricedMovements(timeline).map((movement) => ({
    ...movement,
    isPending: !bookedIds.has(movement.id),
  }));
}

/**
 * The movements in `range`, newest first. A device's timeline starts at its section's last
 * cut-off, so `serverMovements` supplies only the earlier ones.
 */
export function mergeDayMovements(
  serverMovements: MovementView[],
  deviceSections: DeviceSection[],
  range: TimeRange,
): ListedMovement[] {
  const isOnDevice = ({ section, occurredAt }: MovementView): boolean =>
    deviceSections.some(
      ({ timeline }) => timeline.ledger.section === section && findPeriodAt(timeline, occurredAt),
    );
  return [
    ...deviceSections.flatMap(listDeviceMovements),
    ...serverMovements.filter((movement) => !isOnDevice(movement)),
  ]
    .filter(({ occurredAt }) => occurredAt >= range.start && occurredAt < range.end)
    .sort((left, right) => compareStrings(right.occurredAt, left.occurredAt));
}
