import fc from 'fast-check';

import { createIncrementalSort } from '@/lib/createIncrementalSort';

type Item = { id: number; key: number };

function buildItems(keys: number[]) {
  return keys.map((key, id) => ({ id, key }));
}

function createSort(getKey = (item: Item) => item.key) {
  return createIncrementalSort(getKey, (first, second) => first - second);
}

it('equals a stable sort after any additions and removals', () => {
  const lists = fc
    .array(fc.nat(5), { maxLength: 120, size: 'max' })
    .chain((keys) => fc.array(fc.subarray(buildItems(keys))));

  fc.assert(
    fc.property(lists, (inputs) => {
      const expected = inputs.map((items) => items.toSorted((a, b) => a.key - b.key));

      expect(inputs.map(createSort())).toEqual(expected);
    }),
  );
});

it('computes few keys when one of 1,000 items changes', () => {
  const items = buildItems(Array.from({ length: 1000 }, (_, index) => index));
  const getKey = jest.fn((item: Item) => item.key);
  const sortItems = createSort(getKey);
  sortItems(items);
  getKey.mockClear();

  sortItems(items.with(0, { id: 0, key: 500 }));

  expect(getKey.mock.calls.length).toBeLessThanOrEqual(20);
});
