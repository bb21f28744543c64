import { radii, sizes } from '../../theme';

export const STAY_MAP_ZOOM = 17;

/** What the header and the panel of a MapPanelScreen cover, with room above for a marker. */
export const PANEL_MAP_PADDING = { top: sizes.header + 40, bottom: radii.panel };
