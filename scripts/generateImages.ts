// Renders the SVG sources in scripts/artwork to the PNG files in assets/.
import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { Resvg } from '@resvg/resvg-js';

import { CLUSTER_IMAGE_COUNTS, MARKER_IMAGE_SIZE } from '@/constants/mapMarkers';
import { THEME_COLORS } from '@/constants/theme';
import { PIN_TYPES } from '@/types/pin';

import { LOGO_IMAGES } from './artwork/logo';
import { drawClusterMarker, drawPinMarker, drawStopMarker } from './artwork/markers';
import { SHORTCUT_IMAGES } from './artwork/shortcuts';

const FONT_FILE = require.resolve('@expo-google-fonts/barlow/700Bold/Barlow_700Bold.ttf');
const LOGO_WIDTH = 1024;
const SHORTCUT_WIDTH = 432;

function writePng(name: string, svg: string, width: number): void {
  const renderer = new Resvg(svg, {
    fitTo: { mode: 'width', value: width },
    font: { fontFiles: [FONT_FILE], loadSystemFonts: false },
  });
  const outputPath = path.join(__dirname, '../assets', `${name}.png`);
  mkdirSync(path.dirname(outputPath), { recursive: true });
  writeFileSync(outputPath, renderer.render().asPng());
}

function writeMarker(name: string, svg: string): void {
  writePng(`markers/${name}`, svg, MARKER_IMAGE_SIZE);
  writePng(`markers/${name}@2x`, svg, MARKER_IMAGE_SIZE * 2);
  writePng(`markers/${name}@3x`, svg, MARKER_IMAGE_SIZE * 3);
}

for (const [colorScheme, colors] of Object.entries(THEME_COLORS)) {
  writeMarker(`${colorScheme}/stop`, drawStopMarker(colors));
  for (const pinType of PIN_TYPES) {
    writeMarker(`${colorScheme}/${pinType}`, drawPinMarker(pinType, colors));
  }
  for (const count of CLUSTER_IMAGE_COUNTS) {
    writeMarker(`${colorScheme}/cluster-${count}`, drawClusterMarker(count, colors));
  }
}
for (const [name, svg] of Object.entries(LOGO_IMAGES)) {
  writePng(name, svg, LOGO_WIDTH);
}
for (const [name, svg] of Object.entries(SHORTCUT_IMAGES)) {
  writePng(`shortcuts/${name}`, svg, SHORTCUT_WIDTH);
}
