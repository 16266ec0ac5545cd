/**
 * On a phone, a hold that opens a screen or a dialog ends there. A browser also sends a click on
 * release, to whatever has appeared under the pointer. This drops that click.
 */
export function cancelCoveredClicks(): void {
  let pressedControl: Element | null = null;

  function rememberControl({ target }: PointerEvent): void {
    pressedControl = target instanceof Element ? target.closest('[tabindex], [role]') : null;
  }

  function cancelIfCovered(event: MouseEvent): void {
    const isFromPointer = event.detail > 0;
    const topElement = document.elementFromPoint(event.clientX, event.clientY);
    if (isFromPointer && pressedControl && !pressedControl.contains(topElement)) {
      event.stopPropagation();
    }
  }

  document.addEventListener('pointerdown', rememberControl, { capture: true });
  document.addEventListener('click', cancelIfCovered, { capture: true });
}
