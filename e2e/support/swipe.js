const STEP_COUNT = 10;

/** Drags a finger from the center of `locator` by `deltaX` and `deltaY` pixels. */
export async function swipe(locator, {deltaX = 0, deltaY = 0}) {
  // The trial waits until the element is visible, in view and at rest.
  await locator.tap({trial: true});
  const {x, y, width, height} = await locator.boundingBox();
  const session = await locator.page().context().newCDPSession(locator.page());

  function sendTouch(type, fraction) {
    const point = {x: x + width / 2 + deltaX * fraction, y: y + height / 2 + deltaY * fraction};
    return session.send('Input.dispatchTouchEvent', {type, touchPoints: [point]});
  }

  await sendTouch('touchStart', 0);
  for (let step = 1; step <= STEP_COUNT; step += 1) {
    await sendTouch('touchMove', step / STEP_COUNT);
  }
  await sendTouch('touchEnd', 1);
  await session.detach();
}
