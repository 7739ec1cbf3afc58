import { createApiClient } from '@/services/api/createApiClient';
import { createHttpSyncService } from '@/services/sync/createHttpSyncService';

function watchNotices(baseUrl = 'https://api.example') {
  const socket = { send: jest.fn(), close: jest.fn() } as unknown as WebSocket;
  Object.assign(globalThis, { WebSocket: jest.fn(() => socket) });
  const listener = { onNotice: jest.fn(), onClose: jest.fn() };
  const unsubscribe = createHttpSyncService(createApiClient(baseUrl)).watchNotices(
    'secret',
    listener,
  );
  return { listener, socket, unsubscribe };
}

it.each([
  ['https://api.example/v1/', 'wss://api.example/v1/sync/notices'],
  ['http://api.example:8000', 'ws://api.example:8000/sync/notices'],
])('connects from %s to %s', (baseUrl, expectedUrl) => {
  watchNotices(baseUrl);

  expect(WebSocket).toHaveBeenCalledWith(expectedUrl);
});

it('sends the token as the first message', () => {
  const { socket } = watchNotices();

  socket.onopen?.({} as Event);

  expect(socket.send).toHaveBeenCalledWith('{"token":"secret"}');
});

it('reports a message as a notice', () => {
  const { listener, socket } = watchNotices();

  socket.onmessage?.({ data: '{"type":"sync"}' } as MessageEvent);

  expect(listener.onNotice).toHaveBeenCalledTimes(1);
});

it.each([
  [4401, true],
  [1006, false],
])('reports close code %d with isUnauthorized %s', (code, expectedValue) => {
  const { listener, socket } = watchNotices();

  socket.onclose?.({ code } as CloseEvent);

  expect(listener.onClose).toHaveBeenCalledWith(expectedValue);
});

it('closes without a report after unsubscribing', () => {
  const { listener, socket, unsubscribe } = watchNotices();

  unsubscribe();
  socket.onclose?.({ code: 1000 } as CloseEvent);

  expect(socket.close).toHaveBeenCalled();
  expect(listener.onClose).not.toHaveBeenCalled();
});
