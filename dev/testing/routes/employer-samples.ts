import { randomUUID } from 'node:crypto';
import type { Page } from '@shiftlark/core/http';
import { succeed } from '../client';
import { USUAL_SITE } from '../company';
import { issuePayslip, MAY_PAYSLIPS, pdfOf } from '../pay';
import { LAST_WEEK, PRIVATE_WORDS, THIS_WEEK, type Firm } from './firm';
import type { Sample, Samples } from './sample';
import { noInput, PICTURE, theShift } from './worker-samples';

type Made = { id: string };

const PDF = await pdfOf(['Another payslip']);
const PERIOD = { from: LAST_WEEK, to: '2027-06-13' };
const reason = PRIVATE_WORDS;

const thePeriod = (): Sample => ({ query: PERIOD });

/** A clock-out with no clock-in, which the employer has to look at. */
async function addException({ amara, admin, addPastShift }: Firm): Promise<string | undefined> {
  const shift = await addPastShift();
  await succeed(amara.clock(shift, 'out', { deviceAt: shift.end }));
  return (await succeed(admin.get<Page<Made>>(`/employer/exceptions?shiftId=${shift.id}`))).items[0]?.id;
}

const decisionSamples = (verb: string): Samples => ({
  [`POST /employer/exceptions/${verb}`]: async (firm) => ({
    body: { ids: [await addException(firm)], reason },
    passesOver: ['ids'],
  }),
  [`POST /employer/exceptions/:id/${verb}`]: async (firm) => ({
    params: { id: await addException(firm) },
    body: { reason },
  }),
});

function importSamples(kind: string, csvOf: (firm: Firm) => string, traits: Sample = {}): Samples {
  const upload = (firm: Firm): Sample => ({ files: [{ content: csvOf(firm), name: `${kind}.csv` }] });
  return {
    [`POST /employer/imports/${kind}`]: (firm) => ({ ...upload(firm), ...traits }),
    [`POST /employer/imports/${kind}/layout`]: upload,
    [`GET /employer/imports/${kind}/template`]: noInput,
  };
}

export const employerSamples: Samples = {
  'GET /employer/overview': noInput,
  'GET /employer/settings': noInput,
  'PATCH /employer/settings': () => ({ body: { primaryColor: '#0F766E' } }),
  'POST /employer/settings/logo': () => ({ files: [PICTURE] }),
  'DELETE /employer/settings/logo': noInput,
  'GET /employer/api-keys': noInput,
  'POST /employer/api-keys': () => ({ body: { name: 'Payroll' } }),
  'DELETE /employer/api-keys/:id': async ({ admin }) => ({
    params: { id: (await succeed(admin.post<Made>('/employer/api-keys', { name: 'Old' }))).id },
  }),

  'GET /employer/people': noInput,
  'POST /employer/people': ({ dana }) => ({
    body: {
      email: `${randomUUID()}@example.com`,
      firstName: 'Inês',
      lastName: 'Ferreira',
      role: 'operative',
      supervisorId: dana.id,
    },
  }),
  'GET /employer/people/:id': ({ amara }) => ({ params: { id: amara.id } }),
  'PATCH /employer/people/:id': async ({ hire, dana }) => ({
    params: { id: (await hire('Mihai Popescu')).id },
    body: { supervisorId: dana.id },
  }),
  'POST /employer/people/:id/sign-out': async ({ hire }) => ({
    params: { id: (await hire('Grace Reid')).id },
  }),
  'POST /employer/invitations': ({ amara }) => ({ body: { userIds: [amara.id] }, passesOver: ['userIds'] }),
  'GET /employer/sites': noInput,
  'POST /employer/sites': () => ({ body: { ...USUAL_SITE, name: 'Mill Lane' } }),
  'GET /employer/sites/:id': ({ shift }) => ({ params: { id: shift.siteId } }),
  'PATCH /employer/sites/:id': async ({ addSite }) => ({
    params: { id: (await addSite({ name: 'Town Hall' })).id },
    body: { radiusM: 200 },
  }),

  'GET /employer/shifts': thePeriod,
  'POST /employer/shifts': ({ amara, shift }) => ({
    body: {
      siteId: shift.siteId,
      assigneeIds: [amara.id],
      start: '2027-07-01T09:00:00Z',
      end: '2027-07-01T12:00:00Z',
      repeat: { weekdays: [4], until: '2027-07-08' },
    },
  }),
  'POST /employer/shifts/copy-week': () => ({ body: { from: THIS_WEEK, to: '2027-06-14' } }),
  'GET /employer/shifts/:id': theShift,
  'PATCH /employer/shifts/:id': async ({ addPastShift, dana }) => {
    const { id, siteId } = await addPastShift();
    return { params: { id }, body: { siteId, assigneeIds: [dana.id] } };
  },
  'GET /employer/rota/:weekStart': () => ({ params: { weekStart: THIS_WEEK } }),
  'GET /employer/board': noInput,
  'GET /employer/board/shifts/:id': theShift,
  ...importSamples(
    'people',
    ({ dana }) =>
      `email,first name,last name,role,supervisor,payroll id\nsofia@example.com,Sofía,García,operative,${dana.email},7`,
    { namesPeople: true },
  ),
  ...importSamples(
    'sites',
    () => 'name,address,latitude,longitude,radius,access notes\nFoundry,1 Iron Road,53.4,-2.2,100,Ring twice',
  ),
  ...importSamples(
    'shifts',
    ({ amara, shift }) =>
      `date,start,end,site,workers,instructions,tasks\n2027-08-02,09:00,12:00,${shift.site.name},${amara.email},Dust,Bins`,
    { namesPeople: true },
  ),

  'GET /employer/shifts/:id/route-points': ({ shift, amara }) => ({
    params: { id: shift.id },
    query: { userId: amara.id },
    passesOver: ['userId'],
  }),
  'GET /employer/timesheets': () => ({ query: { weekStart: THIS_WEEK } }),
  'GET /employer/timesheets/:weekStart/:userId': ({ amara }) => ({
    params: { weekStart: THIS_WEEK, userId: amara.id },
  }),
  'POST /employer/timesheets/approve': async ({ hire, addShift, shift: { siteId } }) => {
    const yusuf = await hire('Yusuf Hassan');
    const [start, end] = [`${LAST_WEEK}T09:00:00Z`, `${LAST_WEEK}T12:00:00Z`];
    const shift = await addShift([yusuf], { siteId, start, end });
    await succeed(yusuf.clock(shift, 'in', { deviceAt: start }));
    await succeed(yusuf.clock(shift, 'out', { deviceAt: end }));
    return { body: { weekStart: LAST_WEEK, userIds: [yusuf.id] } };
  },
  'GET /employer/exceptions': async (firm) => {
    await addException(firm);
    return { query: { userId: firm.amara.id }, passesOver: ['userId'] };
  },
  'GET /employer/exceptions/:id': async (firm) => ({ params: { id: await addException(firm) } }),
  ...decisionSamples('accept'),
  ...decisionSamples('decline'),
  'POST /employer/corrections': async ({ amara, addPastShift }) => {
    const shift = await addPastShift();
    const clockIn = await succeed(amara.clock(shift, 'in', { deviceAt: shift.start }));
    const events = [
      { type: 'in', effectiveAt: shift.start },
      { type: 'out', effectiveAt: shift.end },
    ];
    return { body: { userId: amara.id, shiftId: shift.id, voids: [clockIn.id], events, reason } };
  },

  'GET /employer/pay-documents': ({ amara }) => ({ query: { userId: amara.id }, passesOver: ['userId'] }),
  'POST /employer/pay-documents': ({ amara }) => ({
    body: { ...MAY_PAYSLIPS, kind: 'receipt', userId: amara.id, gross: '20.00', net: '20.00' },
    files: [{ content: PDF, name: 'receipt.pdf' }],
  }),
  'POST /employer/pay-documents/batch': ({ code: payrollId }) => ({
    body: { ...MAY_PAYSLIPS, kind: 'summary' },
    files: [
      { field: 'sheet', name: 'amounts.csv', content: `payroll id,gross,net\n${payrollId},30.00,25.00` },
      { field: 'files', name: `${payrollId}.pdf`, content: PDF },
    ],
    namesPeople: true,
  }),
  'POST /employer/pay-documents/withdraw': async ({ admin, amara }) => ({
    body: { ids: [(await succeed(issuePayslip(admin, amara, { net: '1.00' }))).id] },
  }),
  'GET /employer/deletion-requests': noInput,
  'POST /employer/deletion-requests/:id/complete': async ({ hire }) => {
    const elena = await hire('Elena Silva');
    return {
      params: { id: (await succeed(elena.post<Made>('/deletion-requests', { id: randomUUID() }))).id },
    };
  },
  'GET /employer/payroll-export': thePeriod,
  'GET /employer/payroll-export/summary': thePeriod,
  'GET /employer/shifts/:id/proof-of-work': theShift,
  'GET /employer/sites/:id/proof-of-work': ({ shift }) => ({
    params: { id: shift.siteId },
    query: { ...PERIOD, from: THIS_WEEK },
  }),
};
