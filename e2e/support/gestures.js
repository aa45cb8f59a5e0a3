const SWIPE_STEP_COUNT = 8;
const LONG_PRESS_DURATION_MS = 700;

/**
 * Drags a finger from the centre of `locator` by `distance` px, rightwards if positive. A mouse
 * drag would also press the row. `beforeRelease` runs while the finger is still down.
 */
export async function swipeElement(locator, distance, beforeRelease) {
  // Waits until the element has stopped moving.
  await locator.click({ trial: true });
  const box = await locator.boundingBox();
  const session = await locator.page().context().newCDPSession(locator.page());
  const sendTouch = (type, touchPoints) =>
    session.send("Input.dispatchTouchEvent", { type, touchPoints });
  const getPoint = (offset) => ({ x: box.x + box.width / 2 + offset, y: box.y + box.height / 2 });

  await sendTouch("touchStart", [getPoint(0)]);
  for (let step = 1; step <= SWIPE_STEP_COUNT; step += 1) {
    await sendTouch("touchMove", [getPoint((distance * step) / SWIPE_STEP_COUNT)]);
  }
  await beforeRelease?.();
  await sendTouch("touchEnd", []);
}

export function longPressElement(locator) {
  return locator.click({ delay: LONG_PRESS_DURATION_MS });
}
