import { buildApp, buildConsole } from './builds';

/** `E2E_BUILD=app`, `console` or `none` keeps the other builds of the last run. */
export default async function buildClients(): Promise<void> {
  const wanted = process.env.E2E_BUILD ?? 'app,console';
  await Promise.all([wanted.includes('app') && buildApp(), wanted.includes('console') && buildConsole()]);
}
