/** What one or more of the oldest browsers that may open a link does not have. */
const NEWER_BUILT_INS = {
  window:
    'structuredClone queueMicrotask reportError WeakRef FinalizationRegistry AggregateError BroadcastChannel ResizeObserver TextDecoderStream TransformStream requestIdleCallback PointerEvent visualViewport',
  Object: 'fromEntries hasOwn groupBy',
  Promise: 'allSettled any withResolvers try',
  Intl: 'PluralRules RelativeTimeFormat ListFormat Locale Segmenter DisplayNames',
  AbortSignal: 'abort any timeout',
  'Array.prototype': 'at findLast findLastIndex toSorted toReversed toSpliced with',
  'String.prototype': 'at matchAll replaceAll',
  'Navigator.prototype': 'locks storage wakeLock',
  'Crypto.prototype': 'randomUUID',
};

const removeBuiltIns = builtIns => {
  for (const [path, names] of Object.entries(builtIns)) {
    const owner = path.split('.').reduce((outer, name) => outer[name], window);
    names.split(' ').forEach(name => delete owner[name]);
  }
};

// Such a browser reports a flex box's gap, and lays it out with none.
const ignoreGaps = () => {
  const noGaps = new CSSStyleSheet();
  noGaps.replaceSync('* {gap: 0 !important}');
  document.adoptedStyleSheets = [noGaps];
  const compute = window.getComputedStyle;
  window.getComputedStyle = (...input) =>
    new Proxy(compute(...input), {
      get(style, key) {
        noGaps.disabled = key === 'rowGap' || key === 'columnGap';
        const value = style[key];
        noGaps.disabled = false;
        return typeof value === 'function' ? value.bind(style) : value;
      },
    });
};

/** Takes from Chromium the built-ins and the layout that the oldest supported browsers lack. */
export const actAsOldBrowser = async page => {
  await page.addInitScript(removeBuiltIns, NEWER_BUILT_INS);
  await page.addInitScript(ignoreGaps);
};
