import type { Alert } from '@shiftlark/core/alerts/types';
import type { Device, PushGateway } from '../device';

export interface Push {
  gateway: PushGateway;
  /** Hands the gateway an alert that came over the socket. */
  feed: (alert: Alert) => void;
}

/** There is no push vendor, so the gateway is fed by the app's own socket. */
export function createPush(device: Pick<Device, 'push'>): Push {
  const receivers = new Set<(alert: Alert) => void>();
  let isRegistered = false;

  const socketFed: PushGateway = {
    register(token) {
      isRegistered = token !== null;
      return Promise.resolve();
    },
    onMessage(receive) {
      receivers.add(receive);
      return () => receivers.delete(receive);
    },
  };

  return {
    gateway: device.push(socketFed),
    feed(alert) {
      if (isRegistered) for (const receive of receivers) receive(alert);
    },
  };
}
