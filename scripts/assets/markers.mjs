import glyphs from '@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/Ionicons.json' with { type: 'json' };

import { brandColors, markerColors } from '../../src/theme/colors.js';

const MAX_GREEN_MINUTES = 10;
const MAX_MINUTES = 30;
const RADIUS = 17;
const LARGE_RADIUS = 23;
const BORDER_WIDTH = 2;
const SHADOW_MARGIN = 5;
const TAIL_HEIGHT = 6;

const { white, ink } = brandColors;

// Each function below returns a symbol centred on the origin, for a disc of RADIUS.

function drawLabel(label, color) {
  return `<text text-anchor="middle" y="4.8" fill="${color}" font-family="Inter, sans-serif" font-size="13.5" font-weight="700">${label}</text>`;
}

function drawIcon(name, color) {
  return `<text text-anchor="middle" y="6.5" fill="${color}" font-family="Ionicons" font-size="17">&#${glyphs[name]};</text>`;
}

function drawTick(color) {
  return `<path d="M-6.5 0.5l4.5 4.5 8.5-10" fill="none" stroke="${color}" stroke-width="2.4" stroke-linecap="round" stroke-linejoin="round"/>`;
}

function drawOutline(color) {
  return `<circle r="${RADIUS - BORDER_WIDTH - 1.25}" fill="none" stroke="${color}" stroke-width="2.5"/>`;
}

/** Returns a disc with a tail whose tip is at the image's bottom centre. */
function drawMarker(fill, symbol, radius = RADIUS) {
  const center = radius + SHADOW_MARGIN;
  const height = center + radius + TAIL_HEIGHT + 2;
  const body = `
    <g transform="translate(${center} ${center})">
      <g fill="${white}" filter="drop-shadow(0 0.5px 1.6px rgba(29, 20, 64, 0.45))">
        <circle r="${radius}"/>
        <path d="M-8 ${radius - 3}L0 ${radius + TAIL_HEIGHT}L8 ${radius - 3}z"/>
      </g>
      <g transform="scale(${radius / RADIUS})">
        <circle r="${RADIUS - BORDER_WIDTH}" fill="${fill}"/>
        ${symbol}
      </g>
    </g>`;
  return { width: 2 * center, height, body };
}

function drawMinuteMarker(minutes) {
  return minutes <= MAX_GREEN_MINUTES
    ? drawMarker(markerColors.green, drawLabel(`${minutes}′`, white))
    : drawMarker(markerColors.amber, drawLabel(`${minutes}′`, ink));
}

const unconfirmedSymbol = drawOutline(markerColors.green) + drawTick(markerColors.green);

/** Each marker's drawing, by file name. */
export const markers = {
  ...Object.fromEntries(
    Array.from({ length: MAX_MINUTES }, (_, index) => [
      `minutes-${index + 1}`,
      drawMinuteMarker(index + 1),
    ]),
  ),
  free: drawMarker(markerColors.green, drawTick(white)),
  'free-selected': drawMarker(markerColors.green, drawTick(white), LARGE_RADIUS),
  unconfirmed: drawMarker(white, unconfirmedSymbol),
  'unconfirmed-selected': drawMarker(white, unconfirmedSymbol, LARGE_RADIUS),
  'own-space': drawMarker(
    white,
    drawOutline(markerColors.violet) + drawIcon('person', markerColors.violet),
  ),
  car: drawMarker(markerColors.violet, drawIcon('car', white), LARGE_RADIUS),
  'expired-car': drawMarker(markerColors.red, drawIcon('car', white), LARGE_RADIUS),
  shop: drawMarker(markerColors.violet, drawIcon('storefront', white)),
  'car-park': drawMarker(markerColors.carPark, drawLabel('P', white)),
};
