import { fireEvent, screen } from '@testing-library/react-native';
import { pull } from 'es-toolkit';
import { BackHandler, Keyboard } from 'react-native';

import { OVERLAY_FOCUS_DELAY_MS } from '@/hooks/useModalOverlay';

import {
  advanceTime,
  enterText,
  performAction,
  pressControl,
  renderApp,
} from '../support/renderApp';

const DIALOG_TITLE = 'Discard your changes?';
const SHEET_TITLE = 'Save pin';

const backHandlers: (() => unknown)[] = [];

jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_eventName, handler) => {
  backHandlers.unshift(handler);
  return { remove: () => pull(backHandlers, [handler]) };
});

function pressBackButton() {
  return performAction(() => backHandlers.some((handler) => handler()));
}

function getHeadings() {
  return screen.queryAllByRole('heading').map(({ props }) => props.children);
}

async function openSheet() {
  const services = await renderApp();
  await pressControl('Pin here');
  return services;
}

async function openDialogAboveSheet() {
  await openSheet();
  await enterText('Name', 'Gym');
  await pressControl('Close');
}

it('hides the keyboard when a sheet opens', async () => {
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');
  await renderApp();
  dismissKeyboard.mockClear();

  await pressControl('Pin here');

  expect(dismissKeyboard).toHaveBeenCalledTimes(1);
});

it("moves the screen reader to a sheet's title", async () => {
  const focusView = jest.spyOn((await openSheet()).accessibility, 'focusView');

  await advanceTime(OVERLAY_FOCUS_DELAY_MS);

  expect(focusView.mock.calls.map(([view]) => view.props.children)).toEqual([SHEET_TITLE]);
});

it("closes a sheet on VoiceOver's escape gesture", async () => {
  await openSheet();
  const [sheet] = screen.container.queryAll(({ props }) => 'onAccessibilityEscape' in props);

  await fireEvent(sheet, 'accessibilityEscape');

  expect(getHeadings()).toEqual([]);
});

it('closes a sheet on the back button', async () => {
  await openSheet();

  await pressBackButton();

  expect(getHeadings()).toEqual([]);
});

it('hides a sheet from screen readers under a dialog', async () => {
  await openDialogAboveSheet();

  expect(getHeadings()).toEqual([DIALOG_TITLE]);
});

it('closes only the dialog on the back button, also after the sheet has rendered again', async () => {
  await openDialogAboveSheet();
  await advanceTime(2000);

  await pressBackButton();

  expect(getHeadings()).toEqual([SHEET_TITLE]);
});
