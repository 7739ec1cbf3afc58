import {
  getCameraBounds,
  getZoom,
  limitInsets,
  projectLatitude,
} from '@/services/map/cameraBounds';
import type { Point } from '@/types/geo';

const SIZE = { width: 390, height: 800 };
const NO_INSETS = { top: 0, bottom: 0 };
const HELSINKI = { lat: 60.1668, lon: 24.9403 };

function fitPoints(points: Point[], insets = NO_INSETS) {
  const bounds = getCameraBounds({ kind: 'fit', points }, SIZE, insets);
  const longitudeSpan = bounds.east - bounds.west;
  const measureHeight = (south: number, north: number) =>
    ((projectLatitude(north) - projectLatitude(south)) * SIZE.width) / longitudeSpan;
  return { ...bounds, zoom: getZoom(longitudeSpan, SIZE.width), measureHeight };
}

it('spans 360 / 2^zoom degrees across 256 dp', () => {
  const camera = { kind: 'center', center: HELSINKI, zoom: 3 } as const;

  const { west, east } = getCameraBounds(camera, { width: 256, height: 500 }, NO_INSETS);

  expect(east - west).toBeCloseTo(45);
});

it('stops at street level when it fits a single point', () => {
  expect(fitPoints([HELSINKI]).zoom).toBeCloseTo(17);
});

it('fills the height between the insets with a north-south route', () => {
  const bounds = fitPoints([HELSINKI, { ...HELSINKI, lat: 60.3 }], { top: 100, bottom: 400 });

  expect(bounds.measureHeight(bounds.south, bounds.north)).toBeCloseTo(300);
});

it('leaves room for a marker image above the northernmost point', () => {
  const bounds = fitPoints([HELSINKI, { ...HELSINKI, lat: 60.3 }]);

  expect(bounds.measureHeight(60.3, bounds.north)).toBeGreaterThan(48);
});

it('keeps the easternmost point out of the side inset', () => {
  const points = [HELSINKI, { ...HELSINKI, lon: 25.2 }];

  const { west, east } = getCameraBounds({ kind: 'fit', points, sideInset: 60 }, SIZE, NO_INSETS);

  expect(((east - 25.2) / (east - west)) * SIZE.width).toBeGreaterThan(60);
});

it('takes the short way across the antimeridian', () => {
  const { west, east } = fitPoints([
    { lat: -17, lon: 179 },
    { lat: -17, lon: -179 },
  ]);

  expect([west, east]).toEqual([expect.closeTo(179, 0), expect.closeTo(181, 0)]);
});

it('keeps the bounds valid for points at the poles and around the world', () => {
  const { west, south, east, north } = fitPoints([
    { lat: 90, lon: -120 },
    { lat: 0, lon: 0 },
    { lat: -90, lon: 120 },
  ]);

  expect(east - west).toBeLessThan(360);
  expect(north - south).toBeLessThan(180);
});

it('reduces the top inset first when the insets would cover the whole map', () => {
  expect(limitInsets({ top: 200, bottom: 300 }, 520)).toEqual({ top: 100, bottom: 300 });
});
