const DRAG_STEP_COUNT = 8;

export async function getCenter(locator) {
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

/**
 * Real touch input, which Playwright's own API limits to a tap. Gestures whose speed matters
 * carry their own timestamps, so that a slow machine does not change them.
 */
export async function createFinger(page) {
  const session = await page.context().newCDPSession(page);
  const dispatchTouch = (type, point, time = Date.now()) =>
    session.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: point ? [point] : [],
      timestamp: time / 1000,
    });

  return {
    touchDown: (point) => dispatchTouch('touchStart', point),
    moveTo: (point) => dispatchTouch('touchMove', point),
    touchUp: () => dispatchTouch('touchEnd'),
    async tapAt(point, time) {
      await dispatchTouch('touchStart', point, time);
      await dispatchTouch('touchEnd', undefined, time + 50);
    },
    async dragUp(point, distance, durationMs) {
      const startTime = Date.now();
      await dispatchTouch('touchStart', point, startTime);
      for (let step = 1; step <= DRAG_STEP_COUNT; step += 1) {
        const progress = step / DRAG_STEP_COUNT;
        const position = { x: point.x, y: point.y - distance * progress };
        await dispatchTouch('touchMove', position, startTime + durationMs * progress);
      }
      await dispatchTouch('touchEnd', undefined, startTime + durationMs);
    },
  };
}
