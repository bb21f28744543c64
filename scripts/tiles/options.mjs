import path from 'node:path';
import { parseArgs } from 'node:util';

export const USAGE = `Usage: npm run build:tiles -- <extract.pmtiles> [options]

  --name <name>              archive name (default: the extract's file name)
  --bounds <w,s,e,n>         area in degrees (default: 10 x 10 km around the extract's centre)
  --min-zoom <zoom>          lowest zoom level (default: 11)
  --max-zoom <zoom>          highest zoom level (default: 16)
  --output-directory <path>  (default: assets/tiles)`;

const MAX_ZOOM = 19;

function parseZoom(optionName, text) {
  if (!/^\d+$/.test(text) || Number(text) < 1 || Number(text) > MAX_ZOOM) {
    throw new Error(`--${optionName} must be an integer from 1 to ${MAX_ZOOM}, got "${text}"`);
  }
  return Number(text);
}

function parseBounds(text) {
  const values = text.split(',').map((value) => (value.trim() === '' ? NaN : Number(value)));
  const [west, south, east, north] = values;
  if (values.length !== 4 || !values.every(Number.isFinite) || west >= east || south >= north) {
    throw new Error(
      `--bounds must be west,south,east,north with west < east and south < north, got "${text}"`,
    );
  }
  return { west, south, east, north };
}

/** Returns a name that is also valid as an Android resource name. */
function normalizeArchiveName(name) {
  return name
    .normalize('NFD')
    .replace(/\p{Mark}/gu, '')
    .toLowerCase()
    .replace(/[^a-z0-9]+/g, '_');
}

export function parseOptions(args) {
  const { values, positionals } = parseArgs({
    args,
    allowPositionals: true,
    options: {
      name: { type: 'string' },
      bounds: { type: 'string' },
      'min-zoom': { type: 'string', default: '11' },
      'max-zoom': { type: 'string', default: '16' },
      'output-directory': { type: 'string', default: 'assets/tiles' },
    },
  });
  if (positionals.length !== 1) {
    throw new Error(`expected 1 extract path, got ${positionals.length}\n\n${USAGE}`);
  }
  const [extractPath] = positionals;
  const minZoom = parseZoom('min-zoom', values['min-zoom']);
  const maxZoom = parseZoom('max-zoom', values['max-zoom']);
  if (minZoom > maxZoom) {
    throw new Error(`--min-zoom must not exceed --max-zoom, got ${minZoom} and ${maxZoom}`);
  }
  return {
    extractPath,
    name: normalizeArchiveName(values.name || path.parse(extractPath).name),
    bounds: values.bounds === undefined ? undefined : parseBounds(values.bounds),
    minZoom,
    maxZoom,
    outputDirectory: values['output-directory'],
  };
}
