import {
  buildPairingLink,
  buildRecoveryMessage,
  formatCountdown,
  normalizeCode,
  parsePairingLink,
  validateCode,
} from '@/lib/sync/codes';

const RECOVERY_CODE = '7KQ4M9XD2RTW7KQ4M9XD2RTW71';

it.each([
  [' 7kq4 m9xd\n', '7KQ4M9XD'],
  ['7KQ4–M9-XD', '7KQ4M9XD'],
  ['７ＫＱ４Ｍ９ＸＤ', '7KQ4M9XD'],
  ['oOiIlL', '001111'],
  [buildRecoveryMessage(RECOVERY_CODE), RECOVERY_CODE],
])('normalizes %j to %s', (typedCode, expectedCode) => {
  expect(normalizeCode(typedCode)).toBe(expectedCode);
});

it.each([
  ['7kq4 m9xd', null],
  [RECOVERY_CODE, null],
  [' ', 'Enter the code.'],
  ['7KQ4 M9X', 'The code has 8 characters. You entered 7.'],
  ['7KQ4 M9XU', 'Codes never contain “U”. Check that character.'],
  ['7KQ4 M9🚗', 'Codes never contain “🚗”. Check that character.'],
])('validates %j as %j', (typedCode, expectedError) => {
  expect(validateCode(typedCode, 'pairing')).toBe(expectedError);
});

it.each([
  [buildPairingLink('7KQ4M9XD'), { code: '7KQ4M9XD' }],
  ['PINWARD://pair/?source=camera&code=7kq4%20m9xd#top', { code: '7KQ4M9XD' }],
  ['pinward://pair', { code: '' }],
  ['pinward://pair?code=%E0%A4%A', { code: '' }],
  ['pinward://pairs?code=7KQ4M9XD', null],
  ['https://example.com/?next=pinward://pair?code=7KQ4M9XD', null],
])('parses the link %s as %j', (url, expectedLink) => {
  expect(parsePairingLink(url)).toEqual(expectedLink);
});

it('pads the seconds of a countdown', () => {
  expect([272, 9].map(formatCountdown)).toEqual(['4:32', '0:09']);
});
