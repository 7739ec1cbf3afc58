import { screen } from '@testing-library/react-native';

import { SAMPLE_IMAGE } from '@/dev/fakes/createFakeScreenshotService';
import { ApiError } from '@/services/api/ApiError';

import { enterText, pressControl, renderApp } from '../../support/renderApp';

const TEXT = 'Please add a cycling mode.';

async function fillForm(text = TEXT) {
  const services = await renderApp();
  await pressControl('Settings', 'tab');
  await pressControl('Send feedback');
  await enterText('Message', text);
  return services;
}

async function sendWithFailure(status: number) {
  const services = await fillForm();
  services.feedback.setFailure(new ApiError('http', status));
  await pressControl('Send');
  return services;
}

it('counts code points after trimming', async () => {
  await fillForm('  🚲🚲🚲  ');

  expect(screen.getByText('3 / 2000')).toBeVisible();
});

it('shows each error beside its field and sends nothing', async () => {
  const { feedback } = await fillForm('Too short');
  await enterText('Email for a reply', 'aino@');

  await pressControl('Send');

  expect(screen.getByText('Write at least 10 characters.')).toBeVisible();
  expect(screen.getByText(/^Enter an address like/)).toBeVisible();
  expect(feedback.feedbackRequests).toEqual([]);
});

it('sends exactly the previewed diagnostics', async () => {
  const { feedback } = await fillForm();
  await pressControl(/^Include diagnostics/, 'switch');
  const diagnostics = screen.getByText(/^App: Pinward 1\.0\.0/).props.children;

  await pressControl('Send');

  expect(feedback.feedbackRequests).toMatchObject([{ includeDiagnostics: true, diagnostics }]);
});

describe('a screenshot', () => {
  it('is sent with the message', async () => {
    const { feedback } = await fillForm();
    await pressControl('Add a screenshot');

    await pressControl('Send');

    expect(feedback.feedbackRequests).toMatchObject([{ screenshot: { type: 'image/png' } }]);
  });

  it('is not sent after its removal', async () => {
    const { feedback } = await fillForm();
    await pressControl('Add a screenshot');
    await pressControl('Remove screenshot');

    await pressControl('Send');

    expect(feedback.feedbackRequests).toMatchObject([{ screenshot: null }]);
  });

  it('is refused with the limit when it is too large', async () => {
    const { screenshots } = await fillForm();
    screenshots.setPickedImage({ ...SAMPLE_IMAGE, byteCount: 20_000_000 });

    await pressControl('Add a screenshot');

    expect(screen.getByText('Choose an image of up to 10 MB.')).toBeVisible();
  });
});

it('keeps the text after a failed write', async () => {
  const { storage } = await fillForm();
  storage.setFailure('write');

  await pressControl('Send');

  expect(screen.getByText(/^Couldn't save on this phone/)).toBeVisible();
  expect(screen.getByLabelText('Message')).toHaveDisplayValue(TEXT);
});

it('asks before discarding typed text', async () => {
  await fillForm();

  await pressControl('Back');
  await pressControl('Keep editing');

  expect(screen.getByLabelText('Message')).toHaveDisplayValue(TEXT);
});

it('replaces a failed message with its edit', async () => {
  const { feedback } = await sendWithFailure(422);
  feedback.setFailure(null);
  await pressControl('Edit message');
  expect(screen.getByLabelText('Message')).toHaveDisplayValue(TEXT);

  await enterText('Message', 'Please add a bicycle mode.');
  await pressControl('Send');

  expect(screen.getByText(/^Please add/)).toHaveTextContent('Please add a bicycle mode.');
  expect(screen.getByText('sent')).toBeVisible();
});

it('counts a queued message in Settings', async () => {
  await sendWithFailure(503);

  await pressControl('Back');

  expect(screen.getByRole('button', { name: 'Send feedback, 1 queued' })).toBeVisible();
});

it('deletes a queued message after a confirmation', async () => {
  await sendWithFailure(503);

  await pressControl('Delete message');
  await pressControl('Delete');

  expect(screen.getByText(/^No messages/)).toBeVisible();
});
