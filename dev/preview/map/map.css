.map,
.map > div {
  position: absolute;
  inset: 0;
  z-index: 0;
  background: #f3f1f7;
  font-family: inherit;
}

.leaflet-control-attribution {
  margin: 4px 12px;
  color: #6f6a85;
  font-size: 9px;
}

/* The app shows the attribution itself while it draws offline tiles. */
.map[data-offline='true'] .leaflet-control-attribution {
  display: none;
}

.map-marker {
  position: absolute;
  padding: 0;
  border: 0;
  background: none;
  transform: translate(-50%, -100%);
}

button.map-marker {
  cursor: pointer;
}

.map-user-position {
  position: absolute;
  box-sizing: border-box;
  width: 20px;
  height: 20px;
  border: 3px solid #fff;
  border-radius: 50%;
  background: #0a84ff;
  box-shadow:
    0 1px 4px rgb(0 0 0 / 30%),
    0 0 0 14px rgb(10 132 255 / 16%);
  transform: translate(-50%, -50%);
  pointer-events: none;
}

@media (prefers-color-scheme: dark) {
  .map .leaflet-tile {
    filter: url('#dark-map');
  }

  .map .leaflet-container {
    background: #1c1930;
  }

  .leaflet-control-attribution {
    color: #aaa4c4;
  }
}
