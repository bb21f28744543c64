// `npm run generate:assets` draws these images. Metro needs a literal path in each require call.

export const markerImages = {
  car: require('../../assets/markers/car.png'),
  expiredCar: require('../../assets/markers/expired-car.png'),
  shop: require('../../assets/markers/shop.png'),
  carPark: require('../../assets/markers/car-park.png'),
};

const OWN_SPACE_IMAGE = require('../../assets/markers/own-space.png');

const CONFIRMED_IMAGES = {
  normal: require('../../assets/markers/free.png'),
  selected: require('../../assets/markers/free-selected.png'),
};

const UNCONFIRMED_IMAGES = {
  normal: require('../../assets/markers/unconfirmed.png'),
  selected: require('../../assets/markers/unconfirmed-selected.png'),
};

const MINUTE_IMAGES = [
  require('../../assets/markers/minutes-1.png'),
  require('../../assets/markers/minutes-2.png'),
  require('../../assets/markers/minutes-3.png'),
  require('../../assets/markers/minutes-4.png'),
  require('../../assets/markers/minutes-5.png'),
  require('../../assets/markers/minutes-6.png'),
  require('../../assets/markers/minutes-7.png'),
  require('../../assets/markers/minutes-8.png'),
  require('../../assets/markers/minutes-9.png'),
  require('../../assets/markers/minutes-10.png'),
  require('../../assets/markers/minutes-11.png'),
  require('../../assets/markers/minutes-12.png'),
  require('../../assets/markers/minutes-13.png'),
  require('../../assets/markers/minutes-14.png'),
  require('../../assets/markers/minutes-15.png'),
  require('../../assets/markers/minutes-16.png'),
  require('../../assets/markers/minutes-17.png'),
  require('../../assets/markers/minutes-18.png'),
  require('../../assets/markers/minutes-19.png'),
  require('../../assets/markers/minutes-20.png'),
  require('../../assets/markers/minutes-21.png'),
  require('../../assets/markers/minutes-22.png'),
  require('../../assets/markers/minutes-23.png'),
  require('../../assets/markers/minutes-24.png'),
  require('../../assets/markers/minutes-25.png'),
  require('../../assets/markers/minutes-26.png'),
  require('../../assets/markers/minutes-27.png'),
  require('../../assets/markers/minutes-28.png'),
  require('../../assets/markers/minutes-29.png'),
  require('../../assets/markers/minutes-30.png'),
];

/** Returns a shared space's marker. `minutesLeft` is a whole number; zero or less means free. */
export function getSpaceMarkerImage({ minutesLeft, departureConfirmed, isOwn, isSelected }) {
  if (isOwn) {
    return OWN_SPACE_IMAGE;
  }
  if (minutesLeft > 0) {
    return MINUTE_IMAGES[Math.min(minutesLeft, MINUTE_IMAGES.length) - 1];
  }
  const images = departureConfirmed ? CONFIRMED_IMAGES : UNCONFIRMED_IMAGES;
  return isSelected ? images.selected : images.normal;
}
