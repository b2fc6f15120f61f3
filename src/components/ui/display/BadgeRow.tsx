import type { ComponentProps, ReactElement } from "react";

import { useIsCompactLayout } from "../layout/useIsCompactLayout";
import { ListRow } from "./ListRow";

interface BadgeRowProps extends Omit<ComponentProps<typeof ListRow>, "right" | "below"> {
  badge: ReactElement;
}

/** A `ListRow` whose `badge` moves below the text in a compact layout. */
export function BadgeRow({ badge, ...rowProps }: BadgeRowProps): ReactElement {
  const isCompact = useIsCompactLayout();
  return isCompact ? (
    <ListRow {...rowProps} below={badge} />
  ) : (
    <ListRow {...rowProps} right={badge} />
  );
}
