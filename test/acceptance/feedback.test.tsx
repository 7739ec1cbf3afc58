import { screen } from '@testing-library/react-native';

import { enterText, performAction, pressControl, renderApp } from '../support/renderApp';

describe('check 12: feedback offline', () => {
  const TEXT_OF_20_CHARACTERS = 'The map stays blank.';

  async function sendBugReportOffline() {
    const services = await renderApp({
      arrange: ({ connectivity }) => connectivity.setOnline(false),
    });
    await pressControl('Settings', 'tab');
    await pressControl('Send feedback');
    await pressControl('Bug', 'radio');
    await enterText('Message', TEXT_OF_20_CHARACTERS);
    await pressControl('Send');
    return services;
  }

  it('shows the report as queued', async () => {
    const { feedback } = await sendBugReportOffline();

    expect(screen.getByText('queued')).toBeVisible();
    expect(feedback.feedbackRequests).toEqual([]);
  });

  it('shows the report as sent after reconnecting', async () => {
    const { connectivity, feedback } = await sendBugReportOffline();

    await performAction(() => connectivity.setOnline(true));

    expect(screen.getByText('sent')).toBeVisible();
    expect(feedback.feedbackRequests).toMatchObject([
      { category: 'bug', text: TEXT_OF_20_CHARACTERS },
    ]);
  });
});
