const DOUBLE_TAP_MS = 300;
const NEAR_PX = 24;
/** These act once. Other keys, such as a frame step, are meant to be tapped again and again. */
const ONCE = 'app-action-bar, app-library-row, ion-back-button, ion-modal, a';

/**
 * Drops the second tap of a double tap where it would do a thing twice, or would land on a key that has just taken the
 * place of the first, as Cancel takes that of the main key.
 */
export function dropDoubleTaps(root: HTMLElement): void {
  let first: { event: MouseEvent; key: Element | null } | undefined;
  let byTouch = false;
  root.addEventListener('pointerdown', (event) => (byTouch = event.pointerType === 'touch'), { capture: true });

  const onClick = (event: MouseEvent) => {
    // A key press, or a label that passes its tap on.
    if (event.detail === 0 || event.timeStamp === first?.event.timeStamp) return;
    const key = (event.target as Element).closest('button, label, a, ion-button, ion-item, ion-toggle');
    const soonAndNear =
      first !== undefined &&
      event.timeStamp - first.event.timeStamp < DOUBLE_TAP_MS &&
      Math.hypot(event.x - first.event.x, event.y - first.event.y) < NEAR_PX;
    // iOS doesn't count taps.
    const isSecond = soonAndNear && (event.detail > 1 || byTouch);
    if (isSecond && (key !== first?.key || (event.target as Element).closest(ONCE))) {
      event.preventDefault();
      event.stopPropagation();
    } else first = { event, key };
  };
  root.addEventListener('click', onClick, { capture: true });
}
