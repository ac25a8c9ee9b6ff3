/**
 * Usage: `npx tsx dev/simulation/run.ts [--shifts 10000] [--seed text] [--processes 2]`.
 * Each process has a server and a database of its own. It exits with 1 if anything was lost.
 */
import { fork } from 'node:child_process';
import { fileURLToPath } from 'node:url';
import { isDeepStrictEqual, parseArgs } from 'node:util';
import { startTestServer } from '../testing/server';
import { NO_LOSSES } from './audit';
import { simulate, type Report } from './simulate';

const { values } = parseArgs({
  options: {
    shifts: { type: 'string', default: '10000' },
    seed: { type: 'string', default: 'shiftlark' },
    processes: { type: 'string', default: '2' },
    child: { type: 'boolean' },
  },
});
const [shifts, processes] = [Number(values.shifts), Number(values.processes)];
if (![shifts, processes].every((count) => Number.isInteger(count) && count > 0)) {
  console.error('--shifts and --processes each take a whole number above 0.');
  process.exit(2);
}

const isSound = (report: Report): boolean =>
  isDeepStrictEqual(report.losses, NO_LOSSES) && report.faults.length === 0;

async function runHere(): Promise<Report> {
  const { seed } = values;
  const server = await startTestServer();
  process.once('SIGINT', () => void server.stop().finally(() => process.exit(130)));
  const onWeek = (report: Report): void =>
    console.log(
      `${seed}: ${report.totals.shifts} of ${shifts} shifts, ${isSound(report) ? 'sound' : 'FAILING'}`,
    );
  return simulate(server, { shifts, seed, onWeek }).finally(() => server.stop());
}

function runInChild(index: number): Promise<Report> {
  const share = [`--shifts=${Math.ceil(shifts / processes)}`, `--seed=${values.seed}-${index}`];
  return new Promise((resolve, reject) => {
    fork(fileURLToPath(import.meta.url), [...share, '--child'])
      .once('message', (report) => resolve(report as Report))
      .once('exit', () => reject(new Error('A process ended without a report.')));
  });
}

function addUp<Counts extends object>(one: Counts, other: Counts): Counts {
  const sums: Record<string, number> = {};
  for (const [name, count] of [...Object.entries(one), ...Object.entries(other)])
    sums[name] = (sums[name] ?? 0) + Number(count);
  return sums as Counts;
}

if (values.child) {
  process.send?.(await runHere(), () => process.exit());
} else {
  const reports = await Promise.all(Array.from({ length: processes }, (_, index) => runInChild(index)));
  const report = reports.reduce((sum, next) => ({
    totals: addUp(sum.totals, next.totals),
    losses: addUp(sum.losses, next.losses),
    mishaps: addUp(sum.mishaps, next.mishaps),
    faults: [...sum.faults, ...next.faults],
  }));
  console.log(report);
  process.exitCode = isSound(report) ? 0 : 1;
}
