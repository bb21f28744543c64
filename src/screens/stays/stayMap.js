import { radii, sizes } from '../../theme';

// The highest zoom at which the offline tiles are sharp.
export const STAY_MAP_ZOOM = 16.5;

/** What the header and the panel of a MapPanelScreen cover, with room above for a marker. */
export const PANEL_MAP_PADDING = { top: sizes.header + 40, bottom: radii.panel };
