import { fireEvent, screen } from '@testing-library/react-native';

import type { Pin } from '@/types/pin';

import { buildPin } from '../support/builders';
import { advanceTime, enterText, pressControl, readPins, renderApp } from '../support/renderApp';

function renderWithScreenReader(pins: Pin[] = []) {
  return renderApp({
    pins,
    arrange: ({ accessibility }) => accessibility.setScreenReaderEnabled(true),
  });
}

async function performDeleteAction(name: RegExp) {
  await fireEvent(screen.getByRole('button', { name }), 'accessibilityAction', {
    nativeEvent: { actionName: 'delete' },
  });
  await advanceTime();
}

it('saves, finds, starts, edits, deletes and undoes through roles, labels and actions', async () => {
  const services = await renderWithScreenReader();

  await pressControl('Pin here');
  await pressControl('Hotel', 'radio');
  await pressControl('Save');
  await pressControl('Pins', 'tab');
  await enterText('Search pins', 'fabian');
  await pressControl('Go to Hotel – Fabianinkatu');
  await pressControl('Start');
  await pressControl('Back');
  await pressControl(/^Hotel – Fabianinkatu, Hotel/);
  await pressControl('Edit');
  await enterText('Name', 'Harbour Inn');
  await pressControl('Save');
  await pressControl('Back');
  await performDeleteAction(/^Harbour Inn, Hotel/);
  await pressControl('Undo');

  expect(await readPins(services)).toMatchObject([
    { name: 'Harbour Inn', lastUsedAt: expect.any(String) },
  ]);
});

it('announces the number of matches of a search', async () => {
  const { accessibility } = await renderWithScreenReader([buildPin()]);
  await pressControl('Pins', 'tab');

  await enterText('Search pins', 'gym');

  expect(accessibility.announcements).toEqual([expect.stringMatching(/^0 of 1/)]);
});

describe('after a delete', () => {
  async function deletePin() {
    const services = await renderWithScreenReader([buildPin()]);
    await pressControl('Pins', 'tab');
    await performDeleteAction(/^Harbour Inn, Hotel/);
    return services;
  }

  it('announces the toast', async () => {
    const { accessibility } = await deletePin();

    expect(accessibility.announcements).toContain('Deleted Harbour Inn');
  });

  it('keeps Undo until it is dismissed', async () => {
    await deletePin();

    await advanceTime(30_000);

    expect(screen.getByRole('button', { name: 'Undo' })).toBeVisible();
  });
});
