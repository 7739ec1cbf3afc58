import { captureScene, defineScene } from '../e2e/support/scenes';

defineScene('watch-not-installed', {}, async (phone) => {
  await phone.app.getByRole('tab', { name: 'Settings' }).click();
  await phone.app.getByRole('button', { name: /^Watch/ }).click();
  await captureScene(phone, 'watch');
  await phone.selectOption('Pairing', 'notInstalled');
});
