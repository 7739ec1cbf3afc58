import { findDetour } from '@/lib/routes/detour';
import type { RouteOption } from '@/types/route';

import { buildOption } from '../../support/routeBuilders';

const FOLLOWED = buildOption({ via: 'Kaivokatu', etaSeconds: 900 });
const FASTER = buildOption({ via: 'Unioninkatu', etaSeconds: 720 });

function buildSelection(otherOptions: RouteOption[], isClosed = false) {
  return { options: [...otherOptions, FOLLOWED], selected: FOLLOWED, isClosed };
}

it('offers a route that is 180 s faster', () => {
  expect(findDetour(buildSelection([FASTER]), [])).toEqual({ option: FASTER, savedMinutes: 3 });
});

it('does not offer a route that is 179 s faster', () => {
  expect(findDetour(buildSelection([{ ...FASTER, etaSeconds: 721 }]), [])).toBeNull();
});

it('recognises a dismissed detour whose geometry and ETA have changed', () => {
  const refreshed = { ...FASTER, geometry: '', etaSeconds: 500 };

  expect(findDetour(buildSelection([refreshed]), [FASTER])).toBeNull();
});

it('offers another detour than the dismissed one', () => {
  const another = buildOption({ via: 'Bulevardi', etaSeconds: 720 });

  expect(findDetour(buildSelection([FASTER, another]), [FASTER])?.option).toBe(another);
});

it('offers a slower, dismissed route around a closure', () => {
  const slower = { ...FASTER, etaSeconds: 1200 };

  expect(findDetour(buildSelection([slower], true), [slower])).toEqual({
    option: slower,
    savedMinutes: null,
  });
});
