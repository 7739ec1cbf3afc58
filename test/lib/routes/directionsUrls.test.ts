import { buildDirectionsUrls } from '@/lib/routes/directionsUrls';

const POINT = { lat: 48.13715, lon: 11.57612 };
const GOOGLE_URL = 'https://www.google.com/maps/dir/?api=1&destination=48.13715%2C11.57612';
const GOOGLE_DRIVE_URL = `${GOOGLE_URL}&travelmode=driving&dir_action=navigate`;
const ANDROID = { osName: 'android', osVersion: '16' } as const;

it.each([
  ['18.3.2', 'https://maps.apple.com/?daddr=48.13715,11.57612&dirflg=r'],
  ['18.4', 'https://maps.apple.com/directions?destination=48.13715,11.57612&mode=transit&start=0'],
  ['26', 'https://maps.apple.com/directions?destination=48.13715,11.57612&mode=transit&start=0'],
])('uses the Apple Maps format of iOS %s', (osVersion, expectedUrl) => {
  expect(buildDirectionsUrls(POINT, 'transit', 'system', { osName: 'ios', osVersion })).toEqual([
    expectedUrl,
  ]);
});

it('uses Google Maps on iOS when it is preferred', () => {
  expect(buildDirectionsUrls(POINT, 'drive', 'google', { osName: 'ios', osVersion: '26' })).toEqual(
    [GOOGLE_DRIVE_URL],
  );
});

it.each([
  ['system', 'google.navigation:q=48.13715,11.57612&mode=d'],
  ['chooser', 'geo:48.13715,11.57612?q=48.13715,11.57612'],
] as const)('falls back from the %s intent to HTTPS on Android', (mapsApp, intentUrl) => {
  expect(buildDirectionsUrls(POINT, 'drive', mapsApp, ANDROID)).toEqual([
    intentUrl,
    GOOGLE_DRIVE_URL,
  ]);
});

it('skips the navigation intent for transit', () => {
  expect(buildDirectionsUrls(POINT, 'transit', 'system', ANDROID)).toEqual([
    `${GOOGLE_URL}&travelmode=transit&dir_action=navigate`,
  ]);
});

it('writes no exponent or negative zero', () => {
  const [url] = buildDirectionsUrls({ lat: 5e-7, lon: -0.000001 }, 'walk', 'system', ANDROID);

  expect(url).toBe('google.navigation:q=0.00000,0.00000&mode=w');
});
