import { afterAll, expect, test } from 'vitest';
import { succeed } from '../../../../dev/testing/client';
import type { Person } from '../../../../dev/testing/company';
import { payrollRows } from '../../../../dev/testing/payroll';
import { startTestServer } from '../../../../dev/testing/server';
import { at, NEXT_WEEK, WEEK, Workplace } from '../../../../dev/testing/workplace';

const server = await startTestServer();
afterAll(() => server.stop());

const PERIOD = `from=${WEEK}&to=2027-03-07`;
const FILE = `/employer/payroll-export?${PERIOD}`;
const SUMMARY = `/employer/payroll-export/summary?${PERIOD}`;

async function payday(settings = {}) {
  const work = await Workplace.open(server, 'NextTue 08:00');
  await succeed(work.office.patch(`/employer/people/${work.amara.id}`, { payrollId: '00042' }));
  await succeed(work.office.patch('/employer/settings', { adpCompanyCode: 'B7', ...settings }));
  async function works(person: Person, from: string, to: string) {
    const shift = await work.shift(from, to, [person]);
    await succeed(person.clock(shift, 'in', { deviceAt: at(from) }));
    return { shift, out: await succeed(person.clock(shift, 'out', { deviceAt: at(to) })) };
  }
  return { work, works, office: work.office, amara: work.amara };
}

test("each layout holds Amara's approved week, with her hours rounded once", async () => {
  const { work, works, office, amara } = await payday({ overtimeThresholdMinutes: 1200 });
  await works(amara, 'Mon 09:00', 'Mon 16:20');
  await works(amara, 'Tue 09:00', 'Tue 16:20');
  await works(amara, 'Sun 22:00', 'NextMon 05:20');
  await work.approve();

  const standard = await office.get(FILE);
  expect(standard.headers.get('content-type')).toBe('text/csv; charset=utf-8');
  expect(standard.body).toBe(
    `payroll_id,first_name,last_name,email,minutes,hours\r\n00042,Amara,Okafor,${amara.email},1320,22.00\r\n`,
  );
  expect((await office.get(`${FILE}&bom=true`)).body).toBe(`\uFEFF${standard.body}`);
  expect((await office.get(`${FILE}&layout=gusto`)).body).toBe(
    'last_name,first_name,title,gusto_employee_id,regular_hours,overtime_hours,double_overtime_hours\r\n' +
      'Okafor,Amara,,00042,20.00,2.00,\r\n',
  );
  const adp = await office.get(`${FILE}&layout=adp`);
  expect(adp.body).toBe('Co Code,Batch ID,File #,Reg Hours,O/T hours\r\nB7,20270301,00042,20.00,2.00\r\n');
  expect(adp.headers.get('content-disposition')).toContain('PRB7_EPI.csv');
  expect(await payrollRows(office, 'detailed', WEEK)).toMatchObject([
    { date: '2027-03-01', site: 'Harbour House', kind: 'shift', minutes: '440', hours: '7.33' },
    { date: '2027-03-02' },
    { date: '2027-03-07', planned_start: '22:00', planned_end: '05:20' },
  ]);
  expect(await payrollRows(office, 'standard', '2027-03-02', '2027-03-07')).toEqual([]);
});

test('commas, quotes and accents survive, and a name never becomes a formula', async () => {
  const { work, works, office } = await payday();
  const crew = [
    await work.company.hire('Łukasz', { lastName: 'Ștefan, "Jr"', payrollId: '007' }),
    await work.company.hire('=SUM(A1)', { lastName: '@Zed', payrollId: '-1+2' }),
  ];
  for (const person of crew) await works(person, '09:00', '10:00');
  await work.approve(WEEK, crew);

  for (const layout of ['standard', 'detailed', 'gusto'] as const) {
    const cells = (await payrollRows(office, layout, WEEK)).flatMap(Object.values);
    expect(cells).toEqual(
      expect.arrayContaining(['Łukasz', 'Ștefan, "Jr"', '007', "'=SUM(A1)", "'@Zed", "'-1+2"]),
    );
  }
});

test('an adjustment is paid in the next week, at the rates of the week in which it was worked', async () => {
  const { work, works, office, amara } = await payday({ overtimeThresholdMinutes: 420 });
  const { shift, out } = await works(amara, '09:00', '17:00');
  await work.approve();
  const firstFile = await payrollRows(office, 'gusto', WEEK);

  await succeed(work.correct(shift, [['out', '14:30']], [out]));
  await work.decide('accept', 'after_approval');
  expect(await payrollRows(office, 'standard', NEXT_WEEK)).toEqual([]);
  const leftOutLater = () =>
    succeed(office.get('/employer/payroll-export/summary?from=2027-03-15&to=2027-03-21'));
  expect(await leftOutLater()).toMatchObject({
    leftOut: [{ weekStart: NEXT_WEEK, reason: 'earlier_adjustment', minutes: -150 }],
  });
  await work.approve(NEXT_WEEK);
  expect(await leftOutLater()).toMatchObject({ leftOut: [] });

  expect(await payrollRows(office, 'gusto', WEEK)).toEqual(firstFile);
  expect(await payrollRows(office, 'standard', NEXT_WEEK)).toMatchObject([
    { minutes: '-150', hours: '-2.50' },
  ]);
  expect(await payrollRows(office, 'gusto', NEXT_WEEK)).toMatchObject([
    { regular_hours: '-1.50', overtime_hours: '-1.00' },
  ]);
  expect(await payrollRows(office, 'adp', WEEK, NEXT_WEEK)).toMatchObject([
    { 'Reg Hours': '5.50', 'O/T hours': '0.00' },
  ]);
  expect(await payrollRows(office, 'detailed', NEXT_WEEK)).toMatchObject([
    { kind: 'adjustment', date: WEEK, worked_week: WEEK, paid_week: NEXT_WEEK },
  ]);
});

test('Helen is told who is left out, and why', async () => {
  const { work, works, office, amara } = await payday();
  const [ioana, tom] = [await work.company.hire('Ioana Popescu'), await work.company.hire('Tom Reilly')];
  await works(amara, '09:00', '17:00');
  await work.approve();
  await works(work.dana, '09:00', '12:00');
  await succeed(
    ioana.clock(await work.shift('18:00', '21:00', [ioana, tom]), 'in', { deviceAt: at('18:00') }),
  );

  expect(await succeed(office.get(SUMMARY))).toMatchObject({
    people: 1,
    minutes: 480,
    refusal: null,
    leftOutCount: 3,
    leftOut: [
      { displayName: 'Dana Whitfield', weekStart: WEEK, reason: 'not_approved', minutes: 180 },
      { displayName: 'Ioana Popescu', reason: 'blocked', blockers: ['automatic'] },
      { displayName: 'Tom Reilly', reason: 'no_hours' },
    ],
  });
  expect(await payrollRows(office, 'standard', WEEK)).toMatchObject([{ first_name: 'Amara' }]);
});

test('next payday names the week that was never approved, and a leaver’s late hours', async () => {
  const { work, works, office, amara } = await payday();
  await works(work.dana, '09:00', '12:00');
  await works(amara, '09:00', '17:00');
  await work.approve();
  await works(amara, 'Sat 09:00', 'Sat 11:00');
  await succeed(office.patch(`/employer/people/${amara.id}`, { active: false }));

  const next = `/employer/payroll-export/summary?from=${NEXT_WEEK}&to=${NEXT_WEEK}`;
  expect(await succeed(office.get(next))).toMatchObject({
    leftOutCount: 2,
    leftOut: [
      { userId: work.dana.id, weekStart: WEEK, reason: 'earlier_hours', minutes: 180 },
      { userId: amara.id, weekStart: WEEK, reason: 'changed_since_approval', blockers: ['after_approval'] },
    ],
  });
  expect(await succeed(office.get(`/employer/timesheets?weekStart=${WEEK}`))).toMatchObject({
    items: [{ changedSinceApproval: true }, { changedSinceApproval: false }],
  });
});

test('a file that the payroll system could not match to people is refused', async () => {
  const { work, works, office, amara } = await payday({ adpCompanyCode: null });
  const refusal = async (layout: string) => {
    const { status, body } = await office.get<{ error?: { message: string } }>(`${FILE}&layout=${layout}`);
    expect(await succeed(office.get(`${SUMMARY}&layout=${layout}`))).toMatchObject({
      refusal: body.error ?? null,
    });
    return [status, body.error?.message];
  };
  for (const person of [amara, work.dana]) await works(person, '09:00', '10:00');
  await work.approve(WEEK, [amara, work.dana]);

  expect(await refusal('adp')).toEqual([409, expect.stringContaining('company code')]);
  await succeed(office.patch('/employer/settings', { adpCompanyCode: 'B7Q' }));
  expect(await refusal('adp')).toEqual([409, expect.stringContaining('payroll ID for Dana Whitfield.')]);
  expect(await refusal('gusto')).toEqual([200, undefined]);

  const namesake = await work.company.hire('amara okafor');
  await works(namesake, '09:00', '10:00');
  await work.approve(WEEK, [namesake]);
  expect(await refusal('gusto')).toEqual([409, expect.stringContaining('payroll ID for amara okafor.')]);
});

test("a wrong period or layout is refused, and only the company's own office gets the hours", async () => {
  const { work, works, office, amara } = await payday();
  await works(amara, '09:00', '10:00');
  await work.approve();

  for (const [query, field] of [
    [`from=${NEXT_WEEK}&to=${WEEK}`, 'to'],
    [`from=2025-01-01&to=${WEEK}`, 'to'],
    [`from=2027-02-30&to=${WEEK}`, 'from'],
    [`from=${WEEK}`, 'to'],
    [`${PERIOD}&layout=sage`, 'layout'],
  ] as const) {
    expect(await office.get(`/employer/payroll-export?${query}`)).toMatchObject({
      status: 400,
      body: { error: { fields: { [field]: expect.any(String) } } },
    });
  }
  for (const path of [FILE, SUMMARY]) expect((await work.dana.get(path)).status).toBe(403);
  expect(await payrollRows((await server.company()).admin, 'standard', WEEK)).toEqual([]);
});
