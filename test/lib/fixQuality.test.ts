import { describeFixWarning, refineFix } from '@/lib/fixQuality';

import { buildFix, buildPointNorth, NOW_MS } from '../support/builders';

describe('describeFixWarning', () => {
  it.each([
    [{ accuracyMeters: 50 }, null],
    [{ accuracyMeters: 51 }, 'This position may be off by 51 m.'],
    [{ accuracyMeters: null }, 'The accuracy of this position is unknown.'],
    [{ timestampMs: NOW_MS - 60_000 }, null],
    [{ timestampMs: NOW_MS - 60_001 }, 'This is your last known position, from 1 min ago.'],
  ])('describes %j as %j', (overrides, expected) => {
    expect(describeFixWarning(buildFix(overrides), NOW_MS, 'metric')).toBe(expected);
  });
});

describe('refineFix', () => {
  it('replaces a fix from before the start with any later fix', () => {
    const nextFix = buildFix({ accuracyMeters: 30 });

    expect(refineFix(buildFix({ timestampMs: NOW_MS - 1 }), nextFix, NOW_MS)).toBe(nextFix);
  });

  it('replaces a fix with a more accurate one', () => {
    const nextFix = buildFix({ ...buildPointNorth(20), accuracyMeters: 5 });

    expect(refineFix(buildFix({ accuracyMeters: 30 }), nextFix, NOW_MS)).toBe(nextFix);
  });

  it('ignores a less accurate fix', () => {
    const currentFix = buildFix();

    expect(refineFix(currentFix, buildFix({ accuracyMeters: 30 }), NOW_MS)).toBe(currentFix);
  });

  it('keeps an accurate fix after the user has walked away', () => {
    const currentFix = buildFix();
    const nextFix = buildFix({ ...buildPointNorth(80), accuracyMeters: 4 });

    expect(refineFix(currentFix, nextFix, NOW_MS)).toBe(currentFix);
  });
});
