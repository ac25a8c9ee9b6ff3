/** Usage: `npx tsx dev/simulation/run.ts [--shifts 10000] [--seed text]`. It exits with 1 if anything was lost. */
import { isDeepStrictEqual, parseArgs } from 'node:util';
import { startTestServer } from '../testing/server';
import { NO_LOSSES } from './audit';
import { simulate, type Report } from './simulate';

const { values } = parseArgs({
  options: { shifts: { type: 'string', default: '10000' }, seed: { type: 'string', default: 'shiftlark' } },
});
const shifts = Number(values.shifts);
if (!Number.isInteger(shifts) || shifts < 1) {
  console.error('--shifts takes a whole number above 0.');
  process.exit(2);
}

const isSound = (report: Report): boolean =>
  isDeepStrictEqual(report.losses, NO_LOSSES) && report.faults.length === 0;

const server = await startTestServer();
process.once('SIGINT', () => void server.stop().finally(() => process.exit(130)));
try {
  const report = await simulate(server, {
    shifts,
    seed: values.seed,
    onWeek: (sofar) =>
      console.log(`${sofar.totals.shifts} of ${shifts} shifts: ${isSound(sofar) ? 'sound' : 'FAILING'}`),
  });
  console.log(report);
  process.exitCode = isSound(report) ? 0 : 1;
} finally {
  await server.stop();
}
