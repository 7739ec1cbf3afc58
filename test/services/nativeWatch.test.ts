import { Platform } from 'react-native';
import * as connectivity from 'react-native-watch-connectivity';

import { createNativeWatchService } from '@/services/watch/createNativeWatchService';

jest.mock('react-native-watch-connectivity', () => ({
  getIsPaired: jest.fn(),
  getIsWatchAppInstalled: jest.fn(),
  updateApplicationContext: jest.fn(),
  watchEvents: { on: jest.fn() },
}));

const library = jest.mocked(connectivity);

beforeEach(() => jest.clearAllMocks());

function emitEvent(eventName: string, ...eventArguments: unknown[]) {
  library.watchEvents.on.mock.calls.find(([name]) => name === eventName)![1](...eventArguments);
}

if (Platform.OS === 'android') {
  it('has no watch service', () => {
    expect(createNativeWatchService()).toBeNull();
  });
} else {
  it('adds the message listener first', () => {
    createNativeWatchService();

    expect(library.watchEvents.on.mock.calls[0][0]).toBe('message');
  });

  it('holds transfers until the app listens', () => {
    const service = createNativeWatchService()!;
    emitEvent('user-info', [{ json: '1' }, { json: '2' }]);
    const listener = jest.fn();

    service.subscribeToMessages(listener);

    expect(listener.mock.calls).toEqual([
      [{ json: '1', reply: null }],
      [{ json: '2', reply: null }],
    ]);
  });

  it('wraps a reply in a property list', () => {
    createNativeWatchService()!.subscribeToMessages(({ reply }) => reply?.('{}'));
    const replyHandler = jest.fn();

    emitEvent('message', { json: '1' }, replyHandler);

    expect(replyHandler).toHaveBeenCalledWith({ json: '{}' });
  });

  it('sends a snapshot as the application context', () => {
    createNativeWatchService()!.sendSnapshot('{}');

    expect(library.updateApplicationContext).toHaveBeenCalledWith({ json: '{}' });
  });

  it.each([
    [false, false, 'unpaired'],
    [true, false, 'notInstalled'],
    [true, true, 'connected'],
  ])('reports paired %j and installed %j as %s', async (isPaired, isInstalled, expected) => {
    library.getIsPaired.mockResolvedValue(isPaired);
    library.getIsWatchAppInstalled.mockResolvedValue(isInstalled);

    const status = await new Promise((resolve) =>
      createNativeWatchService()!.subscribeToStatus(resolve),
    );

    expect(status).toBe(expected);
  });
}
