interface Viewport {
  offset: number;
  height: number;
}

/**
 * The scroll offset nearest to the current one that shows the row at `index`, with its neighbours
 * as far as they fit. An `index` of -1, or an unmeasured viewport, keeps the current offset.
 */
export function getRevealOffset(index: number, rowHeight: number, viewport: Viewport): number {
  if (index < 0 || viewport.height === 0) return viewport.offset;
  const margin = Math.min(rowHeight, Math.max(0, (viewport.height - rowHeight) / 2));
  const maxOffset = index * rowHeight - margin;
  const minOffset = (index + 1) * rowHeight + margin - viewport.height;
  return Math.max(0, Math.min(maxOffset, Math.max(minOffset, viewport.offset)));
}
