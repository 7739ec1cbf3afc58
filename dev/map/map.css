/* Chromium's software compositor blanks a strip of an axis-aligned canvas that a sheet overlaps. */
.maplibregl-canvas {
  rotate: 0.001deg;
}

.map-marker {
  display: block;
  padding: 0;
  border: 0;
  background: none;
  cursor: pointer;

  svg {
    display: block;
  }

  text {
    font-family: Barlow_700Bold;
    font-weight: normal;
  }
}

.map-user-dot {
  width: 14px;
  height: 14px;
  border: 3px solid white;
  border-radius: 50%;
  background: currentColor;
  box-shadow: 0 0 0 16px color-mix(in srgb, currentColor 20%, transparent);
}

.maplibregl-marker:has(.map-user-dot) {
  pointer-events: none;
}

.map-attribution {
  position: absolute;
  left: 12px;
  margin-bottom: 4px;
  padding: 1px 4px;
  border-radius: 2px;
  font: 10px Barlow_500Medium;
  pointer-events: none;
}
