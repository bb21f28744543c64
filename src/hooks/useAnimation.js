import { useEffect, useState } from 'react';
import { AccessibilityInfo, Animated } from 'react-native';

/**
 * Returns an Animated.Value that starts at 0 and runs `createAnimation(value)` on mount. When the
 * system asks for reduced motion, the value is set to 1 instead.
 *
 * @param {(value: Animated.Value) => Animated.CompositeAnimation} createAnimation A stable function.
 */
export function useAnimation(createAnimation) {
  const [value] = useState(() => new Animated.Value(0));

  useEffect(() => {
    const animation = createAnimation(value);
    let isMounted = true;
    AccessibilityInfo.isReduceMotionEnabled().then((isReduced) => {
      if (isReduced) {
        value.setValue(1);
      } else if (isMounted) {
        animation.start();
      }
    });
    return () => {
      isMounted = false;
      animation.stop();
    };
  }, [createAnimation, value]);

  return value;
}
