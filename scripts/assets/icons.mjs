import { brandColors } from '../../src/theme/colors.js';
import logo from '../../src/theme/logo.json' with { type: 'json' };

const { navy, white, green } = brandColors;

const SQUARE = `<rect width="100" height="100" fill="${navy}"/>`;
const DISC = `<circle cx="50" cy="50" r="50" fill="${navy}"/>`;

function drawIcon({ size, background = '', symbolScale = 1, dotColor = green }) {
  const { cx, cy, r } = logo.dot;
  const body = `
    <svg viewBox="${logo.viewBox}">
      ${background}
      <g transform-origin="50 50" transform="scale(${symbolScale})">
        <path d="${logo.arcPath}" fill="none" stroke="${white}" stroke-width="${logo.arcWidth}" stroke-linecap="round"/>
        <circle cx="${cx}" cy="${cy}" r="${r}" fill="${dotColor}"/>
      </g>
    </svg>`;
  return { width: size, height: size, body };
}

/** Each icon's drawing, by file name. */
export const icons = {
  icon: drawIcon({ size: 1024, background: SQUARE }),
  // Android's launchers mask away the outer third of an adaptive icon.
  'adaptive-icon': drawIcon({ size: 1024, symbolScale: 0.66 }),
  'splash-icon': drawIcon({ size: 640, background: DISC }),
  // Android draws only the alpha channel of a notification icon.
  'notification-icon': drawIcon({ size: 96, symbolScale: 1.45, dotColor: white }),
  favicon: drawIcon({ size: 64, background: DISC }),
};
