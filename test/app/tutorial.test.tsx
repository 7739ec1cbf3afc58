import { screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { TUTORIAL_CARDS } from '@/constants/tutorial';

import { performAction, pressControl, renderApp, restartApp } from '../support/renderApp';

function swipeCard(translationX: number, velocityX = 0) {
  return performAction(() =>
    fireGestureHandler(getByGestureTestId('tutorial-swipe'), [
      { state: State.ACTIVE, translationX },
      { state: State.END, translationX, velocityX },
    ]),
  );
}

it('shows one card at a time, and asks for location after Done', async () => {
  await renderApp({ isOnboarded: false });

  for (const { title } of TUTORIAL_CARDS) {
    expect(screen.getByRole('heading')).toHaveTextContent(title);
    await pressControl(/^(Next|Done)$/);
  }

  expect(screen.getByRole('heading')).toHaveTextContent('Allow your location');
});

it.each([
  { swipe: 'a long swipe left', translationX: -400, velocityX: 0, expectedText: '3 / 5' },
  { swipe: 'a short, fast swipe left', translationX: -40, velocityX: -2000, expectedText: '3 / 5' },
  { swipe: 'a short, slow swipe', translationX: -40, velocityX: 0, expectedText: '2 / 5' },
  { swipe: 'a long swipe right', translationX: 400, velocityX: 0, expectedText: '1 / 5' },
])(
  'goes from card 2 to $expectedText on $swipe',
  async ({ translationX, velocityX, expectedText }) => {
    await renderApp({ isOnboarded: false });
    await pressControl('Next');

    await swipeCard(translationX, velocityX);

    expect(screen.getByText(expectedText)).toBeVisible();
  },
);

it('stays on the first card on a swipe right', async () => {
  await renderApp({ isOnboarded: false });

  await swipeCard(400);

  expect(screen.getByText('1 / 5')).toBeVisible();
});

it('resumes at the permission screen when the app was closed there', async () => {
  const services = await renderApp({ isOnboarded: false });
  await pressControl('Skip');

  await restartApp(services);

  expect(screen.getByRole('switch', { name: 'Sync my pins' })).toBeChecked();
});

it('opens the map after the system prompt is denied', async () => {
  await renderApp({
    isOnboarded: false,
    arrange: ({ location }) =>
      location.state.setState({ access: 'undetermined', promptAnswer: 'denied' }),
  });
  await pressControl('Skip');

  await pressControl('Continue');

  expect(screen.getByText('Location is off')).toBeVisible();
});

it('returns to Settings after a replay', async () => {
  await renderApp();
  await pressControl('Settings', 'tab');
  await pressControl('Replay the tutorial');

  await pressControl('Skip');

  expect(screen.getByRole('heading', { name: 'Settings' })).toBeVisible();
});
