/**
 * Hidden layers of the style that fix the drawing order. MapLibre on iOS cannot move a mounted layer,
 * so each layer is mounted directly under its anchor.
 */
export const SHAPE_ANCHORS = {
  places: 'anchor-places',
  routes: 'anchor-routes',
  selection: 'anchor-selection',
  location: 'anchor-location',
} as const;

/** The most WMS overlays that the map draws at once. */
export const OVERLAY_SLOT_COUNT = 20;

/** Slot 0 is the lowest overlay. */
export function getOverlayAnchorId(slotIndex: number): string {
  return `wms-slot-${slotIndex}`;
}
