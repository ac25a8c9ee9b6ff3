/**
 * A page cannot switch its browser's network off. This stands between the page and the server, and without
 * signal it fails each request and socket as a dead network does. The bundler's own connections are left alone.
 */
import { SERVER_URL } from './settings';

const { fetch: realFetch, XMLHttpRequest: RealRequest, WebSocket: RealSocket } = window;

let connection = new AbortController();

export function setSignal(hasSignal: boolean): void {
  if (!hasSignal) connection.abort(new TypeError('Failed to fetch'));
  else if (connection.signal.aborted) connection = new AbortController();
}

function isForServer(url: string | URL): boolean {
  return new URL(url, window.location.href).host === new URL(SERVER_URL).host;
}

function cutOnLoss(transfer: EventTarget, lastEvent: string, cut: () => void): void {
  const { signal } = connection;
  signal.addEventListener('abort', cut);
  transfer.addEventListener(lastEvent, () => signal.removeEventListener('abort', cut));
}

window.fetch = (input, init) => {
  const request = new Request(input, init);
  if (!isForServer(request.url)) return realFetch(request);
  return realFetch(request, { signal: AbortSignal.any([request.signal, connection.signal]) });
};

window.XMLHttpRequest = class extends RealRequest {
  private needsSignal = false;

  override open(method: string, url: string | URL): void {
    this.needsSignal = isForServer(url);
    super.open(method, url);
  }

  override send(body?: XMLHttpRequestBodyInit | Document | null): void {
    if (!this.needsSignal) return super.send(body);
    const fail = (): void => {
      this.dispatchEvent(new ProgressEvent('error'));
      this.abort();
    };
    if (connection.signal.aborted) return queueMicrotask(fail);
    cutOnLoss(this, 'loadend', fail);
    super.send(body);
  }
};

window.WebSocket = class extends RealSocket {
  constructor(url: string | URL, protocols?: string | string[]) {
    super(url, protocols);
    if (!isForServer(url)) return;
    if (connection.signal.aborted) this.close();
    else cutOnLoss(this, 'close', () => this.close());
  }
};
