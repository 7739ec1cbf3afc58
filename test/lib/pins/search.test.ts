import { clearFilter, filterPins } from '@/lib/pins/search';

import { buildPin } from '../../support/builders';

it.each([
  ['backerstrasse', 'Bäckerstraße'],
  ['IZMIR', 'İzmir'],
  ['kadikoy', 'Kadıköy'],
  ['lodz', 'Łódź'],
  ['南站', '北京南站停车场'],
  ["joe's", 'Joe’s'],
  ['ΟΔΟΣ', 'Οδόσημο'],
  [' car  - fab ', 'Car – Fabianinkatu'],
  ['c++ (', 'C++ (club)'],
])('matches the query %j to the name %j', (query, name) => {
  expect(filterPins([buildPin({ name })], { query, types: [] })).toHaveLength(1);
});

it('distinguishes kana by their voicing marks', () => {
  expect(filterPins([buildPin({ name: 'パス' })], { query: 'バス', types: [] })).toEqual([]);
});

it.each(['note', 'address'])('searches the %s', (field) => {
  const pin = buildPin({ [field]: 'Unioninkatu' });

  expect(filterPins([pin, buildPin()], { query: 'union', types: [] })).toEqual([pin]);
});

it('does not match across two fields', () => {
  const pin = buildPin({ name: 'Gym', note: 'locker' });

  expect(filterPins([pin], { query: 'gym locker', types: [] })).toEqual([]);
});

it('combines types with OR', () => {
  const pins = (['hotel', 'car', 'other'] as const).map((type) => buildPin({ type }));

  expect(filterPins(pins, { query: '', types: ['hotel', 'car'] })).toEqual(pins.slice(0, 2));
});

it('clears a query that matches nothing along with the types', () => {
  expect(clearFilter([buildPin()], { query: 'zoo', types: ['car'] })).toEqual({
    query: '',
    types: [],
  });
});
