import { Agent, createServer, request, type IncomingHttpHeaders, type IncomingMessage } from 'node:http';
import { connect, type Socket } from 'node:net';
import type { Duplex } from 'node:stream';
import { listenOnLoopback } from '../ports';
import { LOOPBACK } from '../settings';

export interface Call {
  method: string;
  path: string;
  headers: IncomingHttpHeaders;
  body: Buffer;
}

export interface Answer {
  status: number;
  headers: IncomingHttpHeaders;
  body: Buffer | string;
}

/** What becomes of one call. `repeat` delivers it twice at once, and an `answer` keeps it from the server. */
export type Fate =
  | 'pass'
  | 'lose_request'
  | 'lose_reply'
  | 'repeat'
  | { delayReplyUntil: Promise<unknown> }
  | { answer: Answer };

/** `portal` answers everything with a hotel's sign-in page, and `hanging` never answers at all. */
export type Reach = 'online' | 'offline' | 'portal' | 'hanging';

/** A bad network on loopback, between one phone and a server. */
export interface Network {
  url: string;
  setReach(reach: Reach): void;
  /** Decides each call while the network is online. */
  fateOf: (call: Call) => Fate;
  /** Such a call is lost whatever its fate. */
  hasTimedOut: (call: Call) => boolean;
  /** Every call that has reached the server, oldest first. */
  delivered: Call[];
  /** What the phone has sent and received so far, with headers and the socket's traffic. */
  bytes(): number;
  /** The calls that the server is working on. */
  underWay: Set<Promise<unknown>>;
  stop(): Promise<void>;
}

const PORTAL_PAGE: Answer = {
  status: 200,
  headers: { 'content-type': 'text/html' },
  body: '<html><body>Accept our terms to use the Wi-Fi</body></html>',
};

const bodyOf = async (message: IncomingMessage): Promise<Buffer> => Buffer.concat(await message.toArray());

/** Acts at a moment when the server is working on no call from any of the networks. */
export async function whenIdle(networks: readonly Network[], act: () => void): Promise<void> {
  const underWay = (): Promise<unknown>[] => networks.flatMap((network) => [...network.underWay]);
  while (underWay().length > 0) await Promise.allSettled(underWay());
  act();
}

export async function startNetwork(serverUrl: string): Promise<Network> {
  const { hostname: host, port } = new URL(serverUrl);
  const agent = new Agent({ keepAlive: true, timeout: 60_000 });
  const connections = new Set<Socket>();
  const tunnels = new Set<Duplex>();
  let closedBytes = 0;
  let reach: Reach = 'online';

  function forward(call: Call): Promise<Answer> {
    const { method, path, headers, body } = call;
    network.delivered.push(call);
    const answer = new Promise<IncomingMessage>((resolve, reject) => {
      request({ host, port, method, path, headers, agent }, resolve).on('error', reject).end(body);
    })
      .then(async (reply) => ({
        status: reply.statusCode ?? 502,
        headers: reply.headers,
        body: await bodyOf(reply),
      }))
      .finally(() => network.underWay.delete(answer));
    network.underWay.add(answer);
    return answer;
  }

  /** Null cuts the connection. */
  async function carry(call: Call): Promise<Answer | null> {
    if (reach === 'offline' || network.hasTimedOut(call)) return null;
    if (reach === 'portal') return PORTAL_PAGE;
    if (reach === 'hanging') return new Promise(() => undefined);

    const fate = network.fateOf(call);
    if (fate === 'pass') return forward(call);
    if (fate === 'lose_request') return null;
    if (fate === 'lose_reply') return forward(call).then(() => null);
    if (fate === 'repeat') return (await Promise.all([forward(call), forward(call)]))[1];
    return 'answer' in fate ? fate.answer : (await Promise.all([forward(call), fate.delayReplyUntil]))[0];
  }

  const server = createServer({ keepAliveTimeout: 0 }, (incoming, outgoing) => {
    const { method = 'GET', url: path = '/', headers } = incoming;
    bodyOf(incoming)
      .then((body) => carry({ method, path, headers, body }))
      .then((answer) =>
        answer ? outgoing.writeHead(answer.status, answer.headers).end(answer.body) : outgoing.destroy(),
      )
      .catch(() => outgoing.destroy());
  });

  server.on('connection', (socket) => {
    connections.add(socket);
    socket.on('close', () => {
      connections.delete(socket);
      closedBytes += socket.bytesRead + socket.bytesWritten;
    });
  });

  server.on('upgrade', ({ url: path = '/', headers }, phoneSide) => {
    if (reach !== 'online') return void phoneSide.destroy();
    network.delivered.push({ method: 'GET', path, headers, body: Buffer.alloc(0) });
    const serverSide = connect(Number(port), host);
    const lines = Object.entries(headers).map(([name, value]) => `${name}: ${String(value)}`);
    serverSide.write([`GET ${path} HTTP/1.1`, ...lines, '', ''].join('\r\n'));
    phoneSide.pipe(serverSide).pipe(phoneSide);
    tunnels.add(phoneSide);

    const cut = (): void => {
      tunnels.delete(phoneSide);
      phoneSide.destroy();
      serverSide.destroy();
    };
    for (const side of [phoneSide, serverSide]) side.on('error', cut).on('close', cut);
  });

  const network: Network = {
    url: `http://${LOOPBACK}:${await listenOnLoopback(server)}`,
    fateOf: () => 'pass',
    hasTimedOut: () => false,
    delivered: [],
    underWay: new Set(),
    bytes: () =>
      [...connections].reduce((sum, socket) => sum + socket.bytesRead + socket.bytesWritten, closedBytes),
    setReach(next) {
      reach = next;
      if (next !== 'online') for (const tunnel of tunnels) tunnel.destroy();
    },
    async stop() {
      reach = 'offline';
      server.close();
      for (const socket of connections) socket.destroy();
      await Promise.allSettled(network.underWay);
      agent.destroy();
    },
  };
  return network;
}
