import { parsePastedPlace } from '@/lib/links/pastedPlace';
import { buildMeetMeMessage } from '@/lib/shareMessages';

const POINT = { lat: 48.5, lon: -11.25 };

it.each([
  '48.5, -11.25',
  ' 48.5,-11.25\n',
  '48.5 −11.25',
  '(48.5, -11.25)',
  '48,5; -11,25',
  '48,5, -11,25',
  '４８.５, -１１.２５',
  '48.5° N, 11.25° W',
  '48,5° N, 11,25° W',
  `48°30'00.0"N 11°15'00.0"W`,
  'N 48° 30.000 W 011° 15.000',
  '(https://maps.apple.com/?ll=48.5,-11.25).',
])('reads %j', (text) => {
  expect(parsePastedPlace(text)).toEqual({ draft: { point: POINT } });
});

it.each([
  '',
  'noodle',
  '12, 34',
  '48,5',
  'Example Street 12, 34 Town',
  '95.5, 11.25',
  '0.0, 0.0',
  `48°75'N 11°15'W`,
])('finds no place in %j', (text) => {
  expect(parsePastedPlace(text)).toBeNull();
});

it.each([
  ['Kaivokatu 3, Helsinki', 'Kaivokatu 3, Helsinki'],
  ['48.50000, -11.25000', undefined],
])('names a Meet Me Here message with the label %s', (label, name) => {
  expect(parsePastedPlace(buildMeetMeMessage(label, POINT))).toEqual({
    draft: { point: POINT, name },
  });
});
