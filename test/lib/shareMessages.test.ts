import { buildMapLink, buildPlaceMessage } from '@/lib/shareMessages';

import { buildPin } from '../support/builders';

it('ends a map link with decimal points and an encoded comma', () => {
  expect(buildMapLink({ lat: 48.13715, lon: 11.57612 })).toMatch(
    /^https:.*=48\.13715%2C11\.57612$/,
  );
});

it('shares the name, the address and the link, without the note', () => {
  const pin = buildPin({ note: 'Door code 4711' });

  expect(buildPlaceMessage(pin)).toBe(`Harbour Inn, Kaivokatu 3, Helsinki ${buildMapLink(pin)}`);
});
