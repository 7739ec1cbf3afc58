import { TUTORIAL_CARDS } from '@/constants/tutorial';

import { test } from '../e2e/support/fixtures';
import { captureScene, defineScene } from '../e2e/support/scenes';

test('tutorial-cards', async ({ openPhone }) => {
  const phone = await openPhone({ isOnboarded: false });
  for (const { topic } of TUTORIAL_CARDS) {
    await captureScene(phone, `tutorial-${topic}`);
    await phone.app.getByRole('button', { name: /^(Next|Done)$/ }).click();
  }
  await captureScene(phone, 'permission');
});

defineScene('tutorial-large-text', { isOnboarded: false, textSize: '200%' });
