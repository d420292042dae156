/**
 * Gives the page a phone's text size setting, which browsers lack: the app reads
 * the scale, and each text grows by it up to its own limit, as React Native does.
 */
export async function scaleText(page, scale) {
  await page.route('**/_expo/static/js/**', async (route) => {
    const response = await route.fetch();
    const body = (await response.text()).replaceAll(
      'fontScale:1,',
      `fontScale:${scale},`,
    );
    await route.fulfill({ response, body });
  });
  await page.addInitScript((scale) => {
    const propsOf = (node) => {
      const key = Object.keys(node).find((name) =>
        name.startsWith('__reactFiber'),
      );
      const all = [];
      for (
        let fiber = node[key]?.return;
        fiber && typeof fiber.type !== 'string';
        fiber = fiber.return
      )
        all.push(fiber.memoizedProps);
      return Object.assign({}, ...all);
    };
    const grow = () => {
      for (const node of document.querySelectorAll<HTMLElement>(
        '[dir="auto"]:not([data-grown])',
      )) {
        node.dataset.grown = 'true';
        const { allowFontScaling, maxFontSizeMultiplier } = propsOf(node);
        if (allowFontScaling === false) continue;
        const by = Math.min(scale, maxFontSizeMultiplier || scale);
        const { fontSize, lineHeight } = getComputedStyle(node);
        node.style.fontSize = `${parseFloat(fontSize) * by}px`;
        node.style.lineHeight = `${parseFloat(lineHeight) * by}px`;
      }
    };
    new MutationObserver(grow).observe(document, {
      childList: true,
      subtree: true,
    });
  }, scale);
}
