import { expect, restingBox } from './fixtures';

const DOUBLE_TAP_MS = 500;
const TOAST_MS = 5_000;

/** Timers of that length wait for the returned function, so that no test races them on a slow machine. */
async function holdTimers(page, length) {
  const timers = await page.evaluateHandle((length) => {
    const { setTimeout: schedule, clearTimeout: cancel } = window;
    const held = new Map();
    window.setTimeout = (run, delay, ...rest) => {
      if (delay !== length) return schedule(run, delay, ...rest);
      const id = schedule(() => undefined);
      held.set(id, run);
      return id;
    };
    window.clearTimeout = (id) => (held.delete(id), cancel(id));
    return () => {
      Object.assign(window, { setTimeout: schedule, clearTimeout: cancel });
      held.forEach((run) => run());
    };
  }, length);
  return () => timers.evaluate((letGo) => letGo());
}

export const holdToasts = (page) => holdTimers(page, TOAST_MS);

/** Two taps on one point, by touch if the page has it. `between` waits for the screen to answer the first. */
export async function doubleTap(page, { x, y }, between?) {
  const letGo = await holdTimers(page, DOUBLE_TAP_MS);
  const tap = (await page.evaluate(() => navigator.maxTouchPoints))
    ? (dx) => page.touchscreen.tap(x + dx, y)
    : (dx) => page.mouse.click(x + dx, y);
  await tap(0);
  await between?.();
  await tap(4);
  await letGo();
}

export async function centreOf(locator) {
  const { x, y, width, height } = await restingBox(locator);
  return { x: x + width / 2, y: y + height / 2 };
}

/** Where every control of `scope` is, and those whose visible part lies under `box`. */
const controlsOf = (scope, box?) =>
  scope.evaluate((root, box) => {
    const controls = [
      ...root.querySelectorAll('button, input, [role=tab], [role=radio]'),
    ].filter((node) => node.checkVisibility({ visibilityProperty: true }));
    const under = new Set();
    for (let y = box?.y + 1; y < box?.y + box?.height; y += 8)
      for (let x = box.x + 1; x < box.x + box.width; x += 8)
        document.elementsFromPoint(x, y).forEach((node) => under.add(node));
    const nameOf = (node) => node.ariaLabel ?? node.textContent;
    return {
      covered: controls.filter((node) => under.has(node)).map(nameOf),
      places: controls.map((node) => {
        const { x, y } = node.getBoundingClientRect();
        return [nameOf(node), Math.round(x), Math.round(y)];
      }),
    };
  }, box);

/** The toast that `raise` brings is whole and on top, covers no control of `scope`, and moves none as it goes. */
export async function expectRoomOfItsOwn(page, scope, words, raise) {
  const letGo = await holdToasts(page);
  await raise();
  const toast = page.getByRole('alert').filter({ hasText: words });
  await expect(toast).toBeInViewport({ ratio: 0.99 });
  const { x, y } = await centreOf(toast);
  const { covered, places } = await controlsOf(
    scope,
    await toast.boundingBox(),
  );
  expect(covered).toEqual([]);
  expect(
    await toast.evaluate(
      (node, at) => node.contains(document.elementFromPoint(at.x, at.y)),
      { x, y },
    ),
  ).toBe(true);
  await letGo();
  await expect(toast).toBeHidden();
  expect((await controlsOf(scope)).places).toEqual(
    expect.arrayContaining(places),
  );
}
