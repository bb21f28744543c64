import { Image } from 'react-native';

import Overlay from './Overlay';

export default function Marker({ position, image, accessibilityLabel, onPress, opacity, zIndex }) {
  const Element = onPress ? 'button' : 'div';

  return (
    <Overlay position={position} zIndex={zIndex}>
      <Element
        className="map-marker"
        role={onPress ? undefined : 'img'}
        aria-label={accessibilityLabel}
        style={{ opacity }}
        onClick={() => onPress?.()}
      >
        <Image source={image} />
      </Element>
    </Overlay>
  );
}
