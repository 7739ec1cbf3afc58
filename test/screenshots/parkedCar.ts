import { defineScene } from '../e2e/support/scenes';

defineScene('parked-car', { pins: 'sample' });
defineScene('parked-car-large-text', { pins: 'sample', textSize: '200%' });

defineScene('parked-car-offer', { pins: 'sample' }, async (phone) => {
  const { app } = phone;
  await app.getByRole('button', { name: 'Pin here' }).click();
  await app.getByRole('radio', { name: 'Car' }).click();
  await app.getByRole('button', { name: 'Save', exact: true }).click();
  await app.getByText('Remove the previous Car pin?').waitFor();
  // Toasts do not expire in the background.
  await phone.selectOption('App state', 'background');
});
