import { screen } from '@testing-library/react-native';

import { type FakeLocationService, START_POINT } from '@/dev/fakes/createFakeLocationService';
import { FIX_TIMEOUT_MS } from '@/lib/fixQuality';
import { MINUTE_MS } from '@/lib/time';

import { NOW_MS } from '../support/builders';
import { advanceTime, pressControl, renderApp } from '../support/renderApp';

const STALE_FIX = { ...START_POINT, timestampMs: NOW_MS - 20 * MINUTE_MS };

async function pressMeetMeHere(fix: Parameters<FakeLocationService['setFix']>[0]) {
  const { share } = await renderApp({ arrange: ({ location }) => location.setFix(fix) });
  await pressControl('Meet Me Here');
  return share.state;
}

it('shares an inaccurate fix at once, and tells both sender and recipient', async () => {
  const shareState = await pressMeetMeHere({ ...START_POINT, accuracyMeters: 120 });

  expect(shareState.getState().messages).toEqual([expect.stringContaining('(within 120 m)')]);
  expect(screen.getByText('This position may be off by 120 m.')).toBeVisible();
});

it.each([
  { answer: 'Use it anyway', expectedCount: 1 },
  { answer: 'Cancel', expectedCount: 0 },
])('shares a stale fix $expectedCount times after "$answer"', async ({ answer, expectedCount }) => {
  const shareState = await pressMeetMeHere(STALE_FIX);
  await advanceTime(FIX_TIMEOUT_MS);

  await pressControl(answer);

  expect(shareState.getState().messages).toHaveLength(expectedCount);
});

it('reports a missing fix after 10 s and not before', async () => {
  await pressMeetMeHere(null);

  await advanceTime(FIX_TIMEOUT_MS - 1);
  expect(screen.getByRole('button', { name: 'Meet Me Here' })).toBeBusy();
  await advanceTime(1);
  expect(screen.getByText("Can't find your position")).toBeVisible();
});
