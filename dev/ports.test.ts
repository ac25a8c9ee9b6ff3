import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import { expect, test } from 'vitest';
import { freePort } from './ports';
import { LOOPBACK } from './settings';

test('a taken port is named with the setting that moves it', async () => {
  const other = createServer().listen(0, LOOPBACK);
  await once(other, 'listening');
  const { port } = other.address() as AddressInfo;

  await expect(freePort('SOME_PORT', port, LOOPBACK)).rejects.toThrow(
    `Port ${port} is taken. Stop the program that uses it, or set SOME_PORT to a free port.`,
  );
  other.close();
});
