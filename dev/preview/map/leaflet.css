/* The layout rules that Leaflet needs. Its own stylesheet refers to images that Metro cannot bundle. */
.leaflet-container {
  overflow: hidden;
  touch-action: none;
  user-select: none;
}

.leaflet-grab {
  cursor: grab;
}

.leaflet-pane,
.leaflet-pane > svg,
.leaflet-layer,
.leaflet-tile-container,
.leaflet-tile,
.leaflet-marker-icon {
  position: absolute;
  top: 0;
  left: 0;
}

.leaflet-pane > svg,
.leaflet-tile {
  pointer-events: none;
}

.leaflet-tile-container,
.leaflet-pane > svg {
  transform-origin: 0 0;
}

.leaflet-tile-pane {
  z-index: 1;
}

.leaflet-overlay-pane {
  z-index: 2;
}

.leaflet-marker-pane {
  z-index: 3;
}

.leaflet-bottom {
  position: absolute;
  bottom: var(--bottom-padding);
  z-index: 4;
}

/* The overlap hides the seams that a fractional zoom level leaves between tiles. */
.leaflet-tile {
  width: 256.7px !important;
  height: 256.7px !important;
}
