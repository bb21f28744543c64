// These functions run in the page, so they refer to nothing else in this module.

/** Resolves once fonts and images have loaded and the layout has had a few frames to react. */
export async function waitForLayout() {
  await document.fonts.ready;
  for (let frameCount = 0; frameCount < 3; frameCount++) {
    await new Promise(requestAnimationFrame);
  }
  await Promise.allSettled([...document.images].map((image) => image.decode()));
}

/** Scrolls the visible screen to `edge`, 'start' or 'end', and returns the distance in pixels. */
export function scrollToEdge(edge) {
  const root = document.querySelector('[aria-modal="true"]') ?? document.body;
  const scrollViews = [...root.querySelectorAll('div')].filter(
    (element) =>
      element.scrollHeight > element.clientHeight &&
      getComputedStyle(element).overflowY === 'auto' &&
      !element.closest('[aria-hidden="true"]'),
  );
  const distances = scrollViews.map((element) => {
    const previousOffset = element.scrollTop;
    element.scrollTop = edge === 'start' ? 0 : element.scrollHeight;
    return Math.abs(element.scrollTop - previousOffset);
  });
  return Math.max(0, ...distances);
}

/** Lists the texts that are truncated, and the words that are split across lines. */
export function findClippedTexts() {
  const clippedTexts = [];
  const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  const range = document.createRange();
  while (walker.nextNode()) {
    const node = walker.currentNode;
    const element = node.parentElement;
    if (!element.checkVisibility() || element.closest('[aria-hidden="true"]')) continue;
    const isTruncated =
      getComputedStyle(element).textOverflow === 'ellipsis' &&
      (element.scrollWidth > element.clientWidth ||
        element.scrollHeight > element.clientHeight + 4);
    if (isTruncated) clippedTexts.push(`${node.data}…`);
    for (const { 0: word, index } of node.data.matchAll(/\p{L}{2,}/gu)) {
      range.setStart(node, index);
      range.setEnd(node, index + word.length);
      if (new Set([...range.getClientRects()].map(({ top }) => top)).size > 1) {
        clippedTexts.push(word);
      }
    }
  }
  return clippedTexts;
}

/** Chromium drops a media query's change event if `matches` is read first, so this repeats it. */
export function repeatMediaChangeEvents() {
  const { matchMedia } = window;
  window.matchMedia = (media) => {
    const query = matchMedia(media);
    window.addEventListener('emulatedmediachange', () =>
      query.dispatchEvent(new MediaQueryListEvent('change', { media, matches: query.matches })),
    );
    return query;
  };
}
