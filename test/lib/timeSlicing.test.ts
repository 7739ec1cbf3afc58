import { mapInTimeSlices, scaleProgress } from '@/lib/timeSlicing';

// Each clock reading advances 20 ms, so every item ends a time slice.
beforeEach(() => {
  let nowMs = 0;
  jest.spyOn(Date, 'now').mockImplementation(() => (nowMs += 20));
});
afterEach(() => jest.restoreAllMocks());

it('lets a timer run between time slices', async () => {
  const events = [];
  setTimeout(() => events.push('timer'));

  await mapInTimeSlices(['first', 'second'], (item) => events.push(item));

  expect(events).toEqual(['first', 'timer', 'second']);
});

it('reports the progress within the range of a subtask', async () => {
  const onProgress = jest.fn();

  await mapInTimeSlices([1, 2], String, scaleProgress({ onProgress }, 0.5, 1));

  expect(onProgress.mock.calls).toEqual([[0.75], [1]]);
});

it('maps no further item after an abort', async () => {
  const controller = new AbortController();
  const mapItem = jest.fn(() => controller.abort());

  await expect(
    mapInTimeSlices([1, 2], mapItem, { signal: controller.signal }),
  ).rejects.toBeDefined();
  expect(mapItem).toHaveBeenCalledTimes(1);
});
