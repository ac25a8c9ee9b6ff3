import { readdir } from 'node:fs/promises';
import type { Alert } from '@shiftlark/core/alerts/types';
import type { ErrorBody, Page } from '@shiftlark/core/http';
import type { BatchResult, IssuedPage, PayDocument } from '@shiftlark/core/pay/types';
import { afterAll, expect, test } from 'vitest';
import { succeed, type Client } from '../../../../dev/testing/client';
import type { Company } from '../../../../dev/testing/company';
import { issuePayslip, MAY_PAYSLIPS, pdfOf } from '../../../../dev/testing/pay';
import { startTestServer } from '../../../../dev/testing/server';
import { workbook } from '../../../../dev/testing/workbook';

const server = await startTestServer();
afterAll(() => server.stop());

const PDF = await pdfOf(['Payslip']);

const listOf = async <Item>(person: Client, path: string) =>
  (await succeed(person.get<Page<Item>>(path))).items;
const documentsOf = (person: Client, query = '') => listOf<PayDocument>(person, `/pay-documents${query}`);

async function countFiles({ id }: Company) {
  const entries = await readdir(server.filesDir, { recursive: true, withFileTypes: true });
  return entries.filter((entry) => entry.isFile() && entry.parentPath.includes(id)).length;
}

async function firm() {
  const company = await server.company();
  const dana = await company.hire('Dana Whitfield', { role: 'supervisor', payrollId: '00100' });
  const amara = await company.hire('Amara Okafor', { supervisorId: dana.id, payrollId: '00101' });
  const sendRun = (query: string, sheet: string | Buffer, files: Record<string, string | Buffer>) =>
    company.admin.upload<BatchResult & ErrorBody>(
      `/employer/pay-documents/batch${query}`,
      MAY_PAYSLIPS,
      { field: 'sheet', content: sheet },
      ...Object.entries(files).map(([name, content]) => ({ field: 'files', name, content })),
    );
  return { company, office: company.admin, dana, amara, sendRun };
}

test('Amara is alerted to her payslip, and gets its exact figures and its very bytes, password and all', async () => {
  const { office, amara } = await firm();
  const locked = await pdfOf(['Payslip'], 'secret');
  const issued = await issuePayslip(
    office,
    amara,
    { gross: '999999999999.99', net: '1284.5', currency: 'gbp' },
    locked,
  );

  expect(issued.status).toBe(201);
  expect(await documentsOf(amara)).toMatchObject([
    { ...MAY_PAYSLIPS, gross: '999999999999.99', net: '1284.50' },
  ]);
  expect(await listOf<Alert>(amara, '/alerts')).toMatchObject([{ type: 'pay_doc', refId: issued.body.id }]);
  const file = await amara.get(`/pay-documents/${issued.body.id}/file`);
  expect(file.headers.get('content-type')).toBe('application/pdf');
  expect(file.bytes.equals(locked)).toBe(true);
});

test('documents are listed by period, a page at a time, and can be filtered', async () => {
  const { office, amara, dana } = await firm();
  await succeed(issuePayslip(office, amara));
  await succeed(
    issuePayslip(office, amara, { kind: 'receipt', periodStart: '2027-04-01', periodEnd: '2027-04-30' }),
  );
  await succeed(issuePayslip(office, dana));

  const first = await succeed(amara.get<Page<PayDocument>>('/pay-documents?limit=1'));
  expect(first.items).toMatchObject([{ kind: 'payslip' }]);
  expect(await documentsOf(amara, `?cursor=${first.nextCursor}`)).toMatchObject([{ kind: 'receipt' }]);
  expect(await documentsOf(amara, '?kind=receipt')).toHaveLength(1);
  const found = await succeed(
    office.get<IssuedPage>('/employer/pay-documents?periodEnd=2027-05-31&search=okaf'),
  );
  expect(found.items).toMatchObject([{ displayName: 'Amara Okafor', kind: 'payslip' }]);
  expect(found.periods).toHaveLength(2);
});

test('neither her supervisor nor another company can see, issue or withdraw her documents', async () => {
  const { office, amara, dana } = await firm();
  const { admin: outsider } = await server.company();
  const { id } = await succeed(issuePayslip(office, amara));

  expect(await documentsOf(dana, `?userId=${amara.id}`)).toEqual([]);
  expect(await listOf(outsider, '/employer/pay-documents')).toEqual([]);
  const refusals = await Promise.all([
    dana.get(`/pay-documents/${id}/file`),
    outsider.get(`/pay-documents/${id}/file`),
    issuePayslip(outsider, amara),
    outsider.post('/employer/pay-documents/withdraw', { ids: [id] }),
  ]);
  expect(refusals.map(({ status }) => status)).toEqual([404, 404, 404, 404]);
  expect((await office.get(`/pay-documents/${id}/file`)).status).toBe(200);
});

test('a wrong upload is refused with its cause, and changes nothing', async () => {
  const { company, office, amara } = await firm();
  const mistakes: [Record<string, string>, Buffer, string, RegExp][] = [
    [{}, Buffer.from('<html>Payslip</html>'), 'file', /not a PDF/],
    [{}, PDF.subarray(0, 400), 'file', /cut short/],
    [{}, Buffer.alloc(0), 'file', /empty/],
    [{ periodEnd: '2027-04-30' }, PDF, 'periodEnd', /cannot end before it starts/],
    [{ currency: 'POUNDS' }, PDF, 'currency', /not a known currency/],
    [{ currency: 'XXX' }, PDF, 'currency', /not a known currency/],
    [{ net: '12.345' }, PDF, 'net', /at most 2 decimals/],
    [{ currency: 'JPY', gross: '1000' }, PDF, 'net', /no decimals/],
    [{ gross: '1e3' }, PDF, 'gross', /in digits/],
  ];
  for (const [fields, content, field, cause] of mistakes) {
    const { status, body } = await issuePayslip(office, amara, fields, content);
    expect([400, 422]).toContain(status);
    expect(body).toMatchObject({ error: { fields: { [field]: expect.stringMatching(cause) } } });
  }
  expect(await documentsOf(amara)).toEqual([]);
  expect(await countFiles(company)).toBe(0);
});

test('a withdrawn payslip goes with its alert and its file, and can be issued again', async () => {
  const { company, office, amara } = await firm();
  const { id } = await succeed(issuePayslip(office, amara, {}, PDF));
  expect(await issuePayslip(office, amara, {}, PDF)).toMatchObject({ status: 200, body: { id } });

  const withdraw = () => succeed(office.post('/employer/pay-documents/withdraw', { ids: [id] }));
  expect([await withdraw(), await withdraw()]).toEqual([{ withdrawn: 1 }, { withdrawn: 0 }]);
  expect([await documentsOf(amara), await listOf(amara, '/alerts')]).toEqual([[], []]);
  expect((await amara.get(`/pay-documents/${id}/file`)).status).toBe(404);
  expect(await countFiles(company)).toBe(0);
  expect((await issuePayslip(office, amara, {}, PDF)).status).toBe(201);
});

test('a pay run is previewed, and then issued once however often Issue is pressed', async () => {
  const { company, amara, sendRun } = await firm();
  const sheet = workbook({
    May: [
      ['Employee ID', 'Gross pay', 'Net pay'],
      ['00101', 1520, 1284.5],
      ['00100', 2100.1, 1702.33],
    ],
  });
  const files = { 'May_00100.pdf': PDF, 'payslip 00101.pdf': await pdfOf(['Amara']) };

  expect(await succeed(sendRun('?dryRun=true', sheet, files))).toMatchObject({
    lines: [
      {
        displayName: 'Amara Okafor',
        fileName: 'payslip 00101.pdf',
        gross: '1520.00',
        net: '1284.50',
        standing: 'first',
      },
      { displayName: 'Dana Whitfield', fileName: 'May_00100.pdf', gross: '2100.10', net: '1702.33' },
    ],
    unmatched: [],
  });
  expect(await countFiles(company)).toBe(0);

  const presses = await Promise.all([1, 2, 3].map(() => succeed(sendRun('', sheet, files))));
  expect(presses.map(({ issued }) => issued).sort()).toEqual([0, 0, 2]);
  expect(await countFiles(company)).toBe(2);
  expect(await listOf(amara, '/alerts')).toHaveLength(1);
  const [payslip] = await documentsOf(amara);
  expect(
    (await amara.get(`/pay-documents/${payslip!.id}/file`)).bytes.equals(files['payslip 00101.pdf']),
  ).toBe(true);

  const mended = 'payroll id;gross;net\n00101;1.520,00;1.284,50\n00100;£2,100.10;£1,700.00';
  const { lines } = await succeed(sendRun('?dryRun=true', mended, files));
  expect(lines.map(({ standing }) => standing)).toEqual(['repeat', 'second']);
});

test('a doubtful file stops the run, or is left out when the office says to go on', async () => {
  const { amara, dana, sendRun } = await firm();
  const sheet = 'payroll id,gross,net\n00101,10,9\n00100,20,18';
  const files = { '00101.pdf': PDF, '00100.pdf': PDF, '00100 v2.pdf': PDF, 'cover.pdf': PDF };

  expect(await sendRun('', sheet, files)).toMatchObject({
    status: 422,
    body: { error: { code: 'unmatched' } },
  });
  expect(await documentsOf(amara)).toEqual([]);

  const { issued, unmatched } = await succeed(sendRun('?skipUnmatched=true', sheet, files));
  expect(unmatched.map(({ subject }) => subject)).toEqual([
    'Row 3',
    '00100.pdf',
    '00100 v2.pdf',
    'cover.pdf',
  ]);
  expect([issued, (await documentsOf(amara)).length, (await documentsOf(dana)).length]).toEqual([1, 1, 0]);

  const notPdf = await succeed(
    sendRun('?skipUnmatched=true', sheet, { '00101.pdf': PDF, '00100.pdf': 'text' }),
  );
  expect(notPdf).toMatchObject({
    issued: 0,
    unmatched: [{ subject: '00100.pdf', message: 'This file is not a PDF.' }],
  });
});

test.each(['Total,,"£2,500.25","£2,185.60"', ',Totals,2500.25,2185.60'])(
  'a payroll report is read as it was printed, down to %s',
  async (total) => {
    const { sendRun } = await firm();
    const sheet = [
      'Works No.,Employee,Gross Pay (£),Net Pay (£)',
      '00101,Amara Okafor,"£1,520","£1,284.50"',
      '00100,Dana Whitfield,£980.25,£901.10',
      total,
      'Printed on 3 June,,,',
    ];
    const { body } = await sendRun('?dryRun=true', sheet.join('\n'), { '00101.pdf': PDF, '00100.pdf': PDF });
    expect(body).toMatchObject({ unmatched: [], lines: [{ gross: '1520.00' }, { gross: '980.25' }] });
  },
);

test('each amount that cannot be read exactly is named by its row and column', async () => {
  const { sendRun } = await firm();
  const sheet = 'payroll id,gross,net,currency\n00101,"1,520",9,GBP\n00100,20,1702.335,EUR';
  const { body } = await sendRun('?skipUnmatched=true', sheet, { '00101.pdf': PDF });
  expect(body.error.rows).toMatchObject([
    { row: 2, column: 'gross' },
    { row: 3, column: 'net' },
    { row: 3, column: 'currency' },
  ]);
});
