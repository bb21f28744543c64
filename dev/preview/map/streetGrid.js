import L from 'leaflet';

const COLORS = {
  land: '#F3F1F7',
  building: '#E7E3EF',
  road: '#FFFFFF',
  casing: '#D9D4E6',
  park: '#D9EBD5',
  water: '#C6DCF4',
};
const TILE_SIZE = 256;
// Lengths are in pixels at this zoom level, where one is about 1.7 m in Italy.
const REFERENCE_ZOOM = 16;
const MIN_DETAIL_ZOOM = 13;
const BLOCK_SIZE = 76;
const ROTATION_RADIANS = 0.55;
const AVENUE_INTERVAL = 5;

/** A number in [0, 1) that depends only on its arguments, so that adjacent tiles agree. */
function hashToFraction(...integers) {
  const hash = integers.reduce(
    (sum, value) => Math.imul(sum ^ (sum >>> 15) ^ value, 0x2c1b3c6d),
    7,
  );
  return ((hash ^ (hash >>> 13)) >>> 0) / 2 ** 32;
}

function getStreet(index, axis) {
  return {
    offset: (index + hashToFraction(index, axis) * 0.45) * BLOCK_SIZE,
    halfWidth: index % AVENUE_INTERVAL === 0 ? 7 : 3.5,
  };
}

function drawRectangle(context, color, { x, y, width, height }, inset, radius) {
  context.fillStyle = color;
  context.beginPath();
  context.roundRect(x + inset, y + inset, width - 2 * inset, height - 2 * inset, radius);
  context.fill();
}

function drawBuildings(context, block, column, row) {
  const split = 0.35 + hashToFraction(column, row, 3) * 0.3;
  const inner = {
    x: block.x + 3,
    y: block.y + 3,
    width: block.width - 6,
    height: block.height - 6,
  };
  const [side, start] = block.width > block.height ? ['width', 'x'] : ['height', 'y'];
  const length = inner[side] * split;
  const lots = [
    { ...inner, [side]: length },
    { ...inner, [start]: inner[start] + length, [side]: inner[side] - length },
  ];
  for (const lot of lots) {
    drawRectangle(context, COLORS.building, lot, 1, 1);
    if (Math.min(lot.width, lot.height) > 30) drawRectangle(context, COLORS.land, lot, 11, 0);
  }
}

function drawBlock(context, column, row, origin) {
  const [left, right] = [getStreet(column, 0), getStreet(column + 1, 0)];
  const [top, bottom] = [getStreet(row, 1), getStreet(row + 1, 1)];
  const block = {
    x: left.offset + left.halfWidth - origin.x,
    y: top.offset + top.halfWidth - origin.y,
    width: right.offset - right.halfWidth - left.offset - left.halfWidth,
    height: bottom.offset - bottom.halfWidth - top.offset - top.halfWidth,
  };
  const landUse = hashToFraction(column, row, 2);
  const isPark = landUse < 0.07;

  drawRectangle(context, COLORS.casing, block, 0, 4);
  drawRectangle(context, isPark ? COLORS.park : COLORS.land, block, 0.8, 3.5);
  if (!isPark) drawBuildings(context, block, column, row);
  if (landUse < 0.015) drawRectangle(context, COLORS.water, block, 13, 14);
}

function drawTile(context, { x, y, z }) {
  context.fillStyle = z < MIN_DETAIL_ZOOM ? COLORS.land : COLORS.road;
  context.fillRect(0, 0, TILE_SIZE, TILE_SIZE);
  if (z < MIN_DETAIL_ZOOM) return;

  const scale = 2 ** (z - REFERENCE_ZOOM);
  const [centerX, centerY] = [x, y].map((index) => ((index + 0.5) * TILE_SIZE) / scale);
  const [cos, sin] = [Math.cos(ROTATION_RADIANS), Math.sin(ROTATION_RADIANS)];
  // Canvas coordinates lose precision far from zero, so blocks are drawn relative to the tile.
  const origin = { x: centerX * cos + centerY * sin, y: centerY * cos - centerX * sin };
  context.translate(TILE_SIZE / 2, TILE_SIZE / 2);
  context.rotate(ROTATION_RADIANS);
  context.scale(scale, scale);

  const blockRadius = Math.ceil((TILE_SIZE * Math.SQRT1_2) / scale / BLOCK_SIZE) + 1;
  const [centerColumn, centerRow] = [origin.x, origin.y].map((v) => Math.floor(v / BLOCK_SIZE));
  for (let column = centerColumn - blockRadius; column <= centerColumn + blockRadius; column++) {
    for (let row = centerRow - blockRadius; row <= centerRow + blockRadius; row++) {
      drawBlock(context, column, row, origin);
    }
  }
}

/** Generated city blocks, drawn wherever no tile archive covers the map. */
export const StreetGridLayer = L.GridLayer.extend({
  createTile(coordinates) {
    const canvas = document.createElement('canvas');
    canvas.width = canvas.height = TILE_SIZE * 2;
    const context = canvas.getContext('2d');
    context.scale(2, 2);
    drawTile(context, coordinates);
    return canvas;
  },
});
