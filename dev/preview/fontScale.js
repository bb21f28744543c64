import { Dimensions, StyleSheet } from 'react-native';

const DEFAULT_FONT_SIZE = 14;
const TEXT_SELECTOR = 'div[dir], span, h1, input, textarea';

/** react-native-web drops the scaling props, so they are read from the component's React fiber. */
function findTextProps(element) {
  const fiberKey = Object.keys(element).find((key) => key.startsWith('__reactFiber$'));
  let fiber = element[fiberKey]?.return;
  while (fiber && typeof fiber.type !== 'string') {
    if (['Text', 'TextInput'].includes(fiber.type?.displayName)) return fiber.memoizedProps;
    fiber = fiber.return;
  }
  return null;
}

function scaleTexts(fontScale) {
  for (const element of document.querySelectorAll(TEXT_SELECTOR)) {
    const props = findTextProps(element);
    if (!props || props.allowFontScaling === false) continue;
    const multiplier = Math.min(fontScale, props.maxFontSizeMultiplier || Infinity);
    const { fontSize = DEFAULT_FONT_SIZE, lineHeight } = StyleSheet.flatten(props.style) ?? {};
    element.toggleAttribute('data-scaled', multiplier !== 1);
    element.style.setProperty('--font-size', `${fontSize * multiplier}px`);
    element.style.setProperty('--line-height', lineHeight ? `${lineHeight * multiplier}px` : '');
  }
}

/** Makes `useWindowDimensions` report the fake phone's font scale in place of a constant 1. */
function interceptDimensions(device, getFontScale) {
  const { get, addEventListener } = Dimensions;
  const scaledDimensions = new WeakMap();

  Dimensions.get = (name) => {
    const dimensions = get.call(Dimensions, name);
    const fontScale = getFontScale();
    // React compares the result by identity.
    if (scaledDimensions.get(dimensions)?.fontScale !== fontScale) {
      scaledDimensions.set(dimensions, { ...dimensions, fontScale });
    }
    return scaledDimensions.get(dimensions);
  };

  Dimensions.addEventListener = (type, listener) => {
    const notify = () =>
      listener({ window: Dimensions.get('window'), screen: Dimensions.get('screen') });
    const subscription = addEventListener.call(Dimensions, type, notify);
    const unsubscribe = device.subscribeToState(notify);
    return {
      remove() {
        subscription.remove();
        unsubscribe();
      },
    };
  };
}

/**
 * Scales text by the fake phone's `fontScale` as iOS does: font size and line height grow
 * linearly, up to each text's `maxFontSizeMultiplier`, and nothing else grows.
 */
export function emulateFontScale(device) {
  const getFontScale = () => device.getState().fontScale;
  let appliedScale = 1;

  function applyFontScale() {
    if (appliedScale === 1 && getFontScale() === 1) return;
    appliedScale = getFontScale();
    scaleTexts(appliedScale);
  }

  interceptDimensions(device, getFontScale);
  device.subscribeToState(applyFontScale);
  new MutationObserver(applyFontScale).observe(document.body, { childList: true, subtree: true });
}
