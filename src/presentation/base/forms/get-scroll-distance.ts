import clamp from 'lodash/clamp';

/** Room for the error, suggestions or button below a field. */
const BOTTOM_MARGIN = 72;

interface VerticalBounds {
  top: number;
  bottom: number;
}

/** Returns the downward scroll distance that reveals `field`, without moving its top out of `viewport`. */
export function getScrollDistance(field: VerticalBounds, viewport: VerticalBounds): number {
  const maxDistance = Math.max(0, field.top - viewport.top);
  return clamp(field.bottom + BOTTOM_MARGIN - viewport.bottom, 0, maxDistance);
}
