import { THEME_COLORS } from '@/constants/theme';
import { decodeGeometry } from '@/lib/routes/geometry';
import { buildRouteLines } from '@/lib/routes/mapLines';
import { describeTraffic, getStepCongestion } from '@/lib/routes/traffic';

import { buildOption } from '../../support/routeBuilders';

function buildCongestedOption(delaySeconds = 360) {
  const stretches = [{ startIndex: 1, endIndex: 2, level: 'heavy' as const }];
  return buildOption({ traffic: { delaySeconds, ageSeconds: 5, stretches } });
}

function buildCongestionLines(isStale: boolean) {
  const selected = buildCongestedOption();
  const selection = { options: [selected], selected, isClosed: false };
  return buildRouteLines(selection, THEME_COLORS.light, { isStale }).filter(({ id }) =>
    id.includes('traffic'),
  );
}

it.each([
  [360, '+6 min traffic'],
  [59, 'Live traffic, no delays'],
])('describes a delay of %d s as "%s"', (delaySeconds, expectedText) => {
  expect(describeTraffic(buildCongestedOption(delaySeconds)).text).toBe(expectedText);
});

it('says so when no live traffic covers the route', () => {
  expect(describeTraffic(buildOption()).text).toBe('No live traffic data');
});

it('marks only the step that overlaps a congested stretch', () => {
  const option = buildCongestedOption();

  expect(option.steps.map((_step, index) => getStepCongestion(option, index))).toEqual([
    null,
    'heavy',
    null,
  ]);
});

it('draws a congested stretch with both of its ends', () => {
  const points = decodeGeometry(buildOption().geometry).slice(1);

  expect(buildCongestionLines(false)).toMatchObject([{ points }]);
});

it('draws no congestion on a stale route', () => {
  expect(buildCongestionLines(true)).toEqual([]);
});

it('draws the detour above the other alternatives', () => {
  const [detourOption, alternative, selected] = [buildOption(), buildOption(), buildOption()];
  const selection = { options: [detourOption, alternative, selected], selected, isClosed: false };

  const lines = buildRouteLines(selection, THEME_COLORS.light, { detourOption });

  expect(lines.map(({ id }) => id)).toEqual(['option-1', 'option-0', 'route-casing', 'route']);
});
