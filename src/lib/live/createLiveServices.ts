import type { LiveConnection, PushGateway, Services } from '@/lib/services';

import { WebSocketConnection } from './WebSocketConnection';

function createPushGateway(connection: LiveConnection): PushGateway {
  let registeredToken: string | null = null;

  connection.onEvent(({ type }) => {
    if (type === 'connected' && registeredToken !== null) {
      connection.send({ type: 'authenticate', token: registeredToken });
    }
  });

  return {
    register(token) {
      registeredToken = token;
      connection.send({ type: 'authenticate', token });
    },
    onMessage: (listener) =>
      connection.onEvent((event) => {
        if (event.type === 'notification') listener(event.notification);
      }),
  };
}

/** Creates the services that share one WebSocket to `GET /live`. */
export function createLiveServices(apiUrl: string): Pick<Services, 'liveConnection' | 'pushGateway'> {
  const liveConnection = new WebSocketConnection(`${apiUrl.replace(/^http/, 'ws')}/live`);
  return { liveConnection, pushGateway: createPushGateway(liveConnection) };
}
