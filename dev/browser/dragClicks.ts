const MAX_TAP_DISTANCE_PX = 14;

/** On a phone a drag is never a tap, but a browser clicks after a mouse drag. */
export function suppressClicksAfterDrags(): void {
  let start = { x: 0, y: 0 };
  window.addEventListener(
    'pointerdown',
    ({ x, y }) => {
      start = { x, y };
    },
    true,
  );
  window.addEventListener(
    'click',
    event => {
      const isPointerClick = event.detail > 0;
      const distance = Math.hypot(event.x - start.x, event.y - start.y);
      if (isPointerClick && distance > MAX_TAP_DISTANCE_PX) {
        event.stopPropagation();
      }
    },
    true,
  );
}
