import { randomUUID } from 'node:crypto';
import fc, { type Arbitrary } from 'fast-check';
import { afterAll, describe, expect, test } from 'vitest';
import { plainPicture } from '../../../dev/testing/photos';
import { sampleFor } from '../../../dev/testing/routes';
import { badInstant, badText, badValueFor, damaged } from '../../../dev/testing/routes/bad-input';
import { stockFirm } from '../../../dev/testing/routes/firm';
import { pastTheLimits } from '../../../dev/testing/routes/past-the-limits';
import { nameOf, sendSample, valuesOf, withValue, type Place } from '../../../dev/testing/routes/sample';
import { startTestServer } from '../../../dev/testing/server';
import { workbook } from '../../../dev/testing/workbook';
import { toJsonSchema, type JsonSchema } from '../http/json-schema';
import type { Route } from '../http/route';
import { routes } from '.';

/** For a longer search: BAD_INPUT_EFFORT=20 npx vitest run bad-input */
const EFFORT = Number(process.env.BAD_INPUT_EFFORT ?? 1);

const server = await startTestServer();
afterAll(() => server.stop());
const firm = await stockFirm(server);

type Request = Awaited<ReturnType<typeof sampleFor>>;

const named = (some: Route[]) => some.map((route) => [nameOf(route), route] as const);

async function expectAnswered(
  route: Route,
  sample: Request,
  place: Place,
  values: Arbitrary<unknown>,
  runs = 5,
) {
  const property = fc.asyncProperty(values, async (value) => {
    const fresh = sample.body?.id ? withValue(sample, ['body', 'id'], randomUUID()) : sample;
    const { status, body } = await sendSample(sample.by, route, withValue(fresh, place, value));
    expect(status, place.join('.')).toBeLessThan(500);
    // Node itself refuses an address of over 16 KB, with no body.
    if (status >= 400 && status !== 431) expect(body).toHaveProperty('error.message');
  });
  const seed = [...`${nameOf(route)}${place}`].reduce((sum, letter) => sum + letter.charCodeAt(0), 0);
  await fc.assert(property, { seed, numRuns: runs * EFFORT, endOnFailure: true, unbiased: true });
}

function fieldsOf(schema: JsonSchema, place: Place): [string, JsonSchema][] {
  const inner = schema.items ? { 0: schema.items as JsonSchema } : (schema.properties ?? {});
  return Object.entries(inner).flatMap(([name, field]) => [
    [[...place, name].join('.'), field],
    ...fieldsOf(field, [...place, name]),
  ]);
}

describe('wrong types, impossible dates, NULs and huge values never give a 500', () => {
  test.each(named(routes))('%s', async (_, route) => {
    const sample = await sampleFor(route, firm);
    const declared = new Map(
      (['params', 'query', 'body'] as const).flatMap((part) =>
        route[part] ? fieldsOf(toJsonSchema(route[part].describe()), [part]) : [],
      ),
    );
    const sent = valuesOf(sample).map(([place]) => place.join('.'));
    const whole = route.body && !route.upload ? ['body'] : [];
    for (const field of new Set([...declared.keys(), ...sent, ...whole])) {
      const place = field.split('.');
      await expectAnswered(route, sample, place, badValueFor(place.at(-1), declared.get(field)));
    }
    await expectAnswered(route, sample, ['headers', 'x-device-time'], badInstant, sample.body?.id ? 5 : 1);
  });
});

describe('nor does a damaged file', () => {
  test.each(named(routes.filter(({ upload }) => upload)))('%s', async (_, route) => {
    const sample = await sampleFor(route, firm);
    for (const [index, { content, name }] of sample.files!.entries()) {
      const expectRead = (files: Arbitrary<unknown>, runs?: number) =>
        expectAnswered(route, sample, ['files', `${index}`, 'content'], files, runs);
      await expectRead(damaged(Buffer.from(content)));

      if (typeof content === 'string') {
        const [header, cells] = content.split('\n').map((line) => line.split(',')) as [string[], string[]];
        const rows = fc.tuple(fc.nat(cells.length - 1), badText).map(([at, text]) => cells.with(at, text));
        await expectRead(
          rows.map((row) => `${header}\n${row}`),
          12,
        );
        // All share one reader of workbooks, which starts a process for each.
        if (route.path === '/employer/imports/sites')
          await expectRead(damaged(workbook({ Sheet: [header, cells] })), 3);
      } else if (name?.endsWith('.jpg')) {
        await expectRead(damaged(await plainPicture().png().toBuffer()));
        await expectRead(damaged(await plainPicture().webp().toBuffer()));
      }
      await expectAnswered(route, sample, ['files', `${index}`, 'name'], badText, 4);
    }
  });
});

test('whatever was stored along the way can be read back', async () => {
  for (const route of routes.filter(({ method }) => method === 'get')) {
    const sample = await sampleFor(route, firm);
    expect((await sendSample(sample.by, route, sample)).status, nameOf(route)).toBe(200);
  }
});

test('input past each limit is refused', async () => {
  const callers = { office: firm.admin, worker: firm.amara, userId: firm.amara.id, shiftId: firm.shift.id };
  for (const [what, send] of Object.entries(await pastTheLimits(callers))) {
    // A workbook that lies about its size counts as damaged.
    expect((await send()).status, what).toBe(what.includes('declaring') ? 422 : 413);
  }
});
