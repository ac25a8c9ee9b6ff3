import { once } from 'node:events';
import { createServer, type AddressInfo, type Server } from 'node:net';
import { LOOPBACK, SetupProblem } from './settings';

/** Listens on any free port of the loopback address, and gives that port. */
export async function listenOnLoopback(server: Server): Promise<number> {
  await once(server.listen(0, LOOPBACK), 'listening');
  return (server.address() as AddressInfo).port;
}

/** The port that a setting names, or its default, once it has proved free. */
export async function freePort(setting: string, byDefault: number, host: string): Promise<number> {
  const port = Number(process.env[setting] || byDefault);
  if (!Number.isInteger(port) || port < 1 || port > 65_535) {
    throw new SetupProblem(`${setting} must be a port number from 1 to 65535.`);
  }
  const probe = createServer();
  try {
    await once(probe.listen(port, host), 'listening');
  } catch (error) {
    const { code } = error as NodeJS.ErrnoException;
    throw new SetupProblem(
      code === 'EADDRINUSE'
        ? `Port ${port} is taken. Stop the program that uses it, or set ${setting} to a free port.`
        : `Cannot listen on ${host}:${port} (${code}). Check ${setting} and DEV_HOST.`,
    );
  }
  await once(probe.close(), 'close');
  return port;
}
