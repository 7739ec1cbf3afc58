import { buildPlaceLink, parsePlaceLink } from '@/lib/links/placeLinks';

import { buildPin } from '../../support/builders';

it.each([
  ['pinward://place?lat=48.1&lon=-11.5&name=Old+Town&type=castle', 'Old Town'],
  ['geo:48.1,-11.5', undefined],
  ['GEO:48.1,-11.5,520;u=35?z=16', undefined],
  ['geo:48.1,-11.5?q=Old+Town', 'Old Town'],
  ['geo:0,0?q=48.1,-11.5(Old%20Town%20(east))', 'Old Town (east)'],
  ['geo:1,2?q=Old+Town@48.1,-11.5', 'Old Town'],
  ['https://maps.apple.com/?ll=48.1,-11.5&q=Old%20Town', 'Old Town'],
  ['https://maps.apple.com/place?address=Road+1&coordinate=48.1,-11.5&name=Old+Town', 'Old Town'],
  ['https://maps.apple.com/?saddr=1,2&daddr=48.1,-11.5', undefined],
  ['https://www.google.com/maps/search/?api=1&query=48.1%2C-11.5', undefined],
  ['https://www.google.co.uk/maps/search/48.1,+-11.5?entry=tts', undefined],
  [
    'https://www.google.com/maps/place/Old+Town/@1.5,2.5,17z/data=!3m1!8m2!3d48.1!4d-11.5',
    'Old Town',
  ],
  ['https://www.google.com/maps/place/100%+B&B/@48.1,-11.5,17z', '100% B&B'],
  ['https://www.google.com/maps/dir/1.5,2.5/48.1,-11.5/@3.5,4.5,9z', undefined],
  ['google.de/maps/@48.1,-11.5,15z', undefined],
  ['http://maps.google.com/maps?q=loc:48.1,-11.5', undefined],
  ['https://www.openstreetmap.org/?mlat=48.1&mlon=-11.5#map=17/1.5/2.5', undefined],
  ['https://www.openstreetmap.org/#map=17/48.1/-11.5&layers=C', undefined],
  ['https://www.openstreetmap.org/directions?route=1.5%2C2.5%3B48.1%2C-11.5#map=5/3/4', undefined],
])('reads %s', (url, name) => {
  expect(parsePlaceLink(url)).toEqual({ draft: { point: { lat: 48.1, lon: -11.5 }, name } });
});

it.each([
  'geo:0,0?q=Example+Street+12,+34+Town',
  'geo:0,0',
  'geo:91,11.5',
  'geo:48,1,11,5',
  'geo:48.1,11.5;crs=moon-2011',
  'pinward://place?name=Park',
  'pinward://place?lat=&lon=11.5',
  'https://maps.app.goo.gl/AbCdEf',
  'https://maps.apple/p/AbCdEf',
  'http://maps.google.com/?cid=123',
  'https://www.google.com/maps/search/pizza/@48.1,11.5,12z',
  'https://www.google.com/maps/dir/48.1,11.5/Old+Town/@48.2,11.6,12z',
  'https://www.openstreetmap.org/node/123',
])('finds no coordinates in %s', (url) => {
  expect(parsePlaceLink(url)).toEqual({ draft: null });
});

it.each([
  'pinward://expo-development-client/?url=http%3A%2F%2Flocalhost%3A8081',
  'pinward://pair?code=ABCD1234',
  'pinward://',
  'https://example.com/?q=48.1,11.5',
])('does not treat %s as a place link', (url) => {
  expect(parsePlaceLink(url)).toBeNull();
});

it('reads back a link whose name has reserved characters', () => {
  const pin = buildPin({ name: 'A&lat=1 #2 + 100% <"🚗">', lat: 48.1, lon: 11.5 });

  expect(parsePlaceLink(buildPlaceLink(pin)).draft).toEqual({
    point: { lat: 48.1, lon: 11.5 },
    name: pin.name,
    type: 'hotel',
  });
});

it('leaves the note out of a link', () => {
  expect(buildPlaceLink(buildPin({ note: 'Door code 4711', lat: 48.1, lon: 11.5 }))).toBe(
    'pinward://place?lat=48.10000&lon=11.50000&name=Harbour+Inn&type=hotel',
  );
});

it('shortens a name to the limit of the form', () => {
  expect(parsePlaceLink(`geo:1,2?q=${'🚗'.repeat(70)}`).draft.name).toBe('🚗'.repeat(60));
});
