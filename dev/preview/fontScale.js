import { Dimensions, StyleSheet } from 'react-native';

const DEFAULT_FONT_SIZE = 14;
const TEXT_COMPONENT_NAMES = ['Text', 'TextInput'];

function scaleText(element, props, fontScale) {
  if (props.allowFontScaling === false) return;
  const multiplier = Math.min(fontScale, props.maxFontSizeMultiplier || Infinity);
  const { fontSize = DEFAULT_FONT_SIZE, lineHeight } = StyleSheet.flatten(props.style) ?? {};
  element.toggleAttribute('data-scaled', multiplier !== 1);
  element.style.setProperty('--font-size', `${fontSize * multiplier}px`);
  element.style.setProperty('--line-height', lineHeight ? `${lineHeight * multiplier}px` : '');
}

/** react-native-web drops the scaling props, so they are read from React's fiber tree. */
function scaleTexts(parentFiber, fontScale, textProps) {
  for (let fiber = parentFiber.child; fiber; fiber = fiber.sibling) {
    if (fiber.stateNode instanceof Element) {
      if (textProps) scaleText(fiber.stateNode, textProps, fontScale);
      scaleTexts(fiber, fontScale);
    } else {
      const isText = TEXT_COMPONENT_NAMES.includes(fiber.type?.displayName);
      scaleTexts(fiber, fontScale, isText ? fiber.memoizedProps : textProps);
    }
  }
}

function getRootFiber() {
  const container = document.getElementById('root');
  const fiberKey = Object.keys(container).find((key) => key.startsWith('__reactContainer$'));
  return container[fiberKey].stateNode.current;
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
    scaleTexts(getRootFiber(), appliedScale);
  }

  interceptDimensions(device, getFontScale);
  const scheduleUpdate = () => requestAnimationFrame(applyFontScale);
  device.subscribeToState(scheduleUpdate);
  window.addEventListener('resize', scheduleUpdate);
  new MutationObserver(applyFontScale).observe(document.body, { childList: true, subtree: true });
}
