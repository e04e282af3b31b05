const TAP_DISTANCE = 14;

/** On a phone a drag is never a tap, but a browser clicks after a mouse drag. */
export function suppressClicksAfterDrags(): void {
  let start = { x: 0, y: 0 };
  window.addEventListener('pointerdown', event => (start = event), true);
  window.addEventListener(
    'click',
    event => {
      const isPointerClick = event.detail > 0;
      const distance = Math.hypot(event.x - start.x, event.y - start.y);
      if (isPointerClick && distance > TAP_DISTANCE) {
        event.stopPropagation();
      }
    },
    true,
  );
}
