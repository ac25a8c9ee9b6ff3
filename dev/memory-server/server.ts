import { once } from 'node:events';
import { createServer } from 'node:http';
import { listenOnLoopback } from '../ports';
import { LOOPBACK } from '../settings';
import { startNetwork, type Network } from '../simulation/network';
import { StoryClock } from '../testing/clock';
import { Records } from './records';
import { createRoutes } from './routes';

interface MemoryServer {
  url: string;
  clock: StoryClock;
  records: Records;
  /** Drops, delays and repeats what passes between the caller and the server. */
  network: Network;
  stop(): Promise<void>;
}

/** A server for the app's own tests, with no database. The contract tests hold it to the real one's behaviour. */
export async function startMemoryServer(): Promise<MemoryServer> {
  const clock = new StoryClock();
  const records = new Records(clock.now);
  const server = createServer(createRoutes(records));
  const network = await startNetwork(`http://${LOOPBACK}:${await listenOnLoopback(server)}`);

  return {
    url: network.url,
    clock,
    records,
    network,
    async stop() {
      await network.stop();
      await once(server.close(), 'close');
    },
  };
}
