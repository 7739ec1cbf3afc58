import type { Unsubscribe } from '@/types/subscription';

import type { NoticeListener } from './SyncService';

const UNAUTHORIZED_CLOSE_CODE = 4401;

export function openNoticeSocket(
  httpUrl: string,
  token: string,
  listener: NoticeListener,
): Unsubscribe {
  const socket = new WebSocket(httpUrl.replace(/^http/, 'ws'));
  // The token is the first message, because proxies log URLs.
  socket.onopen = () => socket.send(JSON.stringify({ token }));
  socket.onmessage = () => listener.onNotice();
  // A failed connection also ends with a close event.
  socket.onclose = ({ code }) => listener.onClose(code === UNAUTHORIZED_CLOSE_CODE);

  return () => {
    socket.onopen = null;
    socket.onmessage = null;
    socket.onclose = null;
    socket.close();
  };
}
