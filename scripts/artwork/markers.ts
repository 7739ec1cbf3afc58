import { mdiBed, mdiBriefcase, mdiCar, mdiMapMarker, mdiSilverwareForkKnife } from '@mdi/js';

import { type ClusterImageCount, MARKER_IMAGE_SIZE } from '@/constants/mapMarkers';
import type { ColorName, ThemeColors } from '@/constants/theme';
import type { PinType } from '@/types/pin';

export const PIN_STYLES: Record<PinType, { iconPath: string; colorName: ColorName }> = {
  hotel: { iconPath: mdiBed, colorName: 'pinTypeHotel' },
  car: { iconPath: mdiCar, colorName: 'pinTypeCar' },
  restaurant: { iconPath: mdiSilverwareForkKnife, colorName: 'pinTypeRestaurant' },
  office: { iconPath: mdiBriefcase, colorName: 'pinTypeOffice' },
  other: { iconPath: mdiMapMarker, colorName: 'pinTypeOther' },
};

function drawMarker(content: string): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${MARKER_IMAGE_SIZE} ${MARKER_IMAGE_SIZE}">
    <filter id="shadow" x="-20%" y="-20%" width="140%" height="140%" color-interpolation-filters="sRGB">
      <feDropShadow dx="0" dy="1" stdDeviation="1.2" flood-color="#0B0E09" flood-opacity="0.35"/>
    </filter>
    ${content}
  </svg>`;
}

export function drawPinMarker(pinType: PinType, colors: ThemeColors): string {
  const { iconPath, colorName } = PIN_STYLES[pinType];
  return drawMarker(`
    <path d="M12 2h24a6 6 0 0 1 6 6v24a6 6 0 0 1-6 6h-6l-6 6-6-6h-6a6 6 0 0 1-6-6V8a6 6 0 0 1 6-6z"
      fill="${colors.surface}" filter="url(#shadow)"/>
    <path d="M12 4h24a4 4 0 0 1 4 4v24a4 4 0 0 1-4 4h-7l-5 5-5-5h-7a4 4 0 0 1-4-4V8a4 4 0 0 1 4-4z"
      fill="${colors[colorName]}"/>
    <path d="${iconPath}" transform="translate(13.2 9.2) scale(0.9)" fill="${colors.onPrimary}"/>`);
}

function formatClusterLabel(count: ClusterImageCount): string {
  if (count === 1000) return '1k+';
  return count < 10 ? `${count}` : `${count}+`;
}

export function drawClusterMarker(count: ClusterImageCount, colors: ThemeColors): string {
  const label = formatClusterLabel(count);
  const fontSize = 17.5 - 1.4 * label.length;
  return drawMarker(`
    <circle cx="24" cy="24" r="18" fill="${colors.surface}" filter="url(#shadow)"/>
    <circle cx="24" cy="24" r="16" fill="${colors.text}"/>
    <text x="24" y="${24 + fontSize * 0.35}" text-anchor="middle" font-family="Barlow"
      font-weight="700" font-size="${fontSize}" fill="${colors.surface}">${label}</text>`);
}

export function drawStopMarker(colors: ThemeColors): string {
  return drawMarker(
    `<circle cx="24" cy="24" r="5" fill="${colors.surface}" stroke="${colors.text}" stroke-width="2.5"/>`,
  );
}
