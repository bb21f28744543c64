// Runs in Chromium, after protomaps-leaflet. The layers and kinds are those of Protomaps basemap 4.
const { CenteredTextSymbolizer, GeomType, LineLabelSymbolizer, LineSymbolizer, PolygonSymbolizer } =
  globalThis.protomapsL;

const COLORS = {
  land: '#F3F1F7',
  building: '#E7E3EF',
  road: '#FFFFFF',
  casing: '#D9D4E6',
  park: '#D9EBD5',
  water: '#C6DCF4',
  label: '#6F6A85',
};
const FONT_FAMILY = 'Inter, Roboto, "Helvetica Neue", sans-serif';
const PARK_KINDS = new Set([
  'allotments',
  'cemetery',
  'forest',
  'garden',
  'golf_course',
  'grass',
  'meadow',
  'nature_reserve',
  'park',
  'pitch',
  'playground',
  'recreation_ground',
  'village_green',
  'wood',
]);

function isService({ kind, kind_detail: detail }) {
  return kind === 'minor_road' && detail === 'service';
}

function isPedestrian({ kind_detail: detail }) {
  return detail === 'pedestrian';
}

// In painting order. `width` is in points at zoom 16.
const ROAD_CLASSES = [
  { minzoom: 15, width: 2.5, matches: isService },
  { minzoom: 14, width: 4, matches: isPedestrian },
  { minzoom: 12, width: 6, matches: (props) => props.kind === 'minor_road' && !isService(props) },
  { minzoom: 1, width: 10, matches: (props) => props.kind === 'major_road' },
  { minzoom: 1, width: 12, matches: (props) => props.kind === 'highway' },
];

function createRoadRule({ minzoom, width, matches }, color, casingWidth) {
  return {
    dataLayer: 'roads',
    minzoom,
    filter: (zoom, { props }) => !props.is_tunnel && matches(props),
    symbolizer: new LineSymbolizer({
      color,
      width: (zoom) => width * 1.6 ** (zoom - 16) + casingWidth * Math.min(1, (zoom - 8) / 7),
      lineCap: 'round',
      lineJoin: 'round',
    }),
  };
}

function createStreetLabelRule(minzoom, fontSize, matches) {
  return {
    dataLayer: 'roads',
    minzoom,
    filter: (zoom, { props }) => !props.is_tunnel && matches(props),
    symbolizer: new LineLabelSymbolizer({
      labelProps: ['name'],
      font: `500 ${fontSize}px ${FONT_FAMILY}`,
      fill: COLORS.label,
      stroke: COLORS.road,
      width: 2.5,
      position: globalThis.protomapsL.LineLabelPlacement.Center,
      offset: 1,
      repeatDistance: 280,
    }),
  };
}

function createPlaceLabelRule({ kinds, font, ...zoomRange }) {
  return {
    ...zoomRange,
    dataLayer: 'places',
    filter: (zoom, { props }) => kinds.includes(props.kind) && props.min_zoom <= zoom,
    sort: (first, second) => first.min_zoom - second.min_zoom,
    symbolizer: new CenteredTextSymbolizer({
      labelProps: ['name'],
      font: `${font} ${FONT_FAMILY}`,
      fill: COLORS.label,
      stroke: COLORS.land,
      width: 1.5,
    }),
  };
}

globalThis.tileStyle = {
  backgroundColor: COLORS.land,
  paintRules: [
    {
      dataLayer: 'landuse',
      filter: (zoom, { props }) => PARK_KINDS.has(props.kind),
      symbolizer: new PolygonSymbolizer({ fill: COLORS.park }),
    },
    {
      dataLayer: 'water',
      filter: (zoom, { geomType }) => geomType === GeomType.Polygon,
      symbolizer: new PolygonSymbolizer({ fill: COLORS.water }),
    },
    {
      dataLayer: 'water',
      filter: (zoom, { geomType, props }) => geomType === GeomType.Line && !props.tunnel,
      minzoom: 13,
      symbolizer: new LineSymbolizer({ color: COLORS.water, width: (zoom) => (zoom - 11) / 2 }),
    },
    {
      dataLayer: 'buildings',
      filter: (zoom, { geomType }) => geomType === GeomType.Polygon,
      minzoom: 15,
      symbolizer: new PolygonSymbolizer({ fill: COLORS.building }),
    },
    {
      dataLayer: 'roads',
      filter: (zoom, { props }) => props.kind_detail === 'rail' && !props.is_tunnel,
      symbolizer: new LineSymbolizer({ color: COLORS.casing, width: 0.8 }),
    },
    ...ROAD_CLASSES.map((roadClass) => createRoadRule(roadClass, COLORS.casing, 1.8)),
    ...ROAD_CLASSES.map((roadClass) => createRoadRule(roadClass, COLORS.road, 0)),
  ],
  // An earlier rule wins a collision.
  labelRules: [
    createPlaceLabelRule({ kinds: ['locality'], font: '600 14px', maxzoom: 13 }),
    createPlaceLabelRule({ kinds: ['macrohood', 'neighbourhood'], font: '600 11px', maxzoom: 14 }),
    createStreetLabelRule(14, 10.5, ({ kind }) => kind === 'highway' || kind === 'major_road'),
    createStreetLabelRule(15, 10, (props) => props.kind === 'minor_road' || isPedestrian(props)),
  ],
};
