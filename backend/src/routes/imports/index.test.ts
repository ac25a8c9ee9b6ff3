import type { User } from '@shiftlark/core/account/types';
import type { ErrorBody, Page } from '@shiftlark/core/http';
import type { ImportResult } from '@shiftlark/core/imports/types';
import type { Shift, Site } from '@shiftlark/core/rota/types';
import { afterAll, expect, test } from 'vitest';
import { succeed } from '../../../../dev/testing/client';
import { startTestServer } from '../../../../dev/testing/server';
import { workbook } from '../../../../dev/testing/workbook';

const server = await startTestServer();
afterAll(() => server.stop());
server.clock.set('2027-03-01T09:00:00Z');

const PEOPLE = 'email,first name,last name,role,supervisor,payroll id\n';
const SITES = 'name,address,latitude,longitude,radius,access notes\n';
const SHIFTS = 'date,start,end,site,workers,instructions,tasks\n';

async function office() {
  const company = await server.company();
  const { admin } = company;
  const amara = await company.hire('Amara Okafor', { email: 'amara@example.com', payrollId: 'P-1' });
  await company.addSite();
  const send = (path: string, content: string | Buffer, fields = {}) =>
    admin.upload<ImportResult & ErrorBody>(`/employer/imports/${path}`, fields, { content });
  return {
    company,
    amara,
    send,
    list: async <Item>(kind: string) => (await succeed(admin.get<Page<Item>>(`/employer/${kind}`))).items,
    async wrongCells(path: string, content: string | Buffer) {
      const { status, body } = await send(path, content);
      expect(status).toBe(422);
      return body.error.rows!.map(({ row, column, message }) => `${row} ${column}: ${message}`);
    },
  };
}

test('people arrive with a supervisor listed below them, and a second file changes only what it says', async () => {
  const { send, list } = await office();
  const file = `${PEOPLE}tomasz@example.com,Tomasz,Nowak,,dana smith jones,007\nDana@Example.com,Dana,Smith-Jones,Supervisor,,`;
  expect((await send('people?dryRun=true', file)).body).toMatchObject({
    created: 2,
    preview: [
      { row: 2, cells: ['tomasz@example.com', 'Tomasz', 'Nowak', 'operative', 'Dana Smith-Jones', '007'] },
      { row: 3 },
    ],
  });
  expect((await send('people', file)).body).toEqual({ created: 2, updated: 0, unchanged: 0 });
  expect((await send('people', file)).body).toEqual({ created: 0, updated: 0, unchanged: 2 });

  const swap = `${PEOPLE}tomasz@example.com,Tomasz,Nowak,,,P-1\nAMARA@example.com,Amara,Okafor,,,007`;
  expect((await send('people', swap)).body).toEqual({ created: 0, updated: 2, unchanged: 0 });
  const [amara, dana, , tomasz] = await list<User>('people');
  expect([amara, tomasz]).toMatchObject([{ payrollId: '007' }, { payrollId: 'P-1', supervisorId: dana!.id }]);
});

test('a staff list with one column of names is split, and leaves a stored split as it is', async () => {
  const { send, list, wrongCells } = await office();
  await succeed(send('people', `${PEOPLE}mary@example.com,Mary Jane,Smith,,,\nali@example.com,Ali,Ali,,,`));
  const rows = [
    'Mary Jane Smith,mary@example.com',
    'OKAFOR Amara,amara@example.com',
    '"Nowak, Tomasz Jan",tomasz@example.com',
    'Inês da Silva,ines@example.com',
    '"Bo Lee, Jr.",bo@example.com',
    'Sukarno,sukarno@example.com',
  ].join('\n');
  expect((await send('people', `Staff list,Brightwell,March\nName,E-mail\n${rows}`)).body).toEqual({
    created: 4,
    updated: 0,
    unchanged: 2,
  });
  expect((await list<User>('people')).map(({ firstName, lastName }) => `${firstName}|${lastName}`)).toEqual([
    'Ali|Ali',
    'Amara|Okafor',
    'Bo|Lee, Jr.',
    'Helen|Marsh',
    'Inês|da Silva',
    'Mary Jane|Smith',
    'Sukarno|',
    'Tomasz Jan|Nowak',
  ]);

  const mapping = JSON.stringify({ 'first name': ['Pracownik'], 'last name': ['Pracownik'] });
  expect((await send('people', `Pracownik,E-mail\n${rows}`, { mapping })).body).toMatchObject({
    unchanged: 6,
  });
  expect(await wrongCells('people', 'Name,Surname,E-mail\nCy Ng,Ng,cy@example.com')).toEqual([
    expect.stringContaining('No column is headed “first name”'),
  ]);
});

test('a sheet of clients’ names and e-mails is not taken for the staff list beside it', async () => {
  const { send } = await office();
  const file = workbook({
    Clients: [['Name', 'E-mail', 'Manager', 'Phone']],
    Staff: [['Forename', 'Surname', 'E-mail']],
  });
  expect((await send('people/layout', file)).body).toMatchObject({ sheet: 'Staff' });
});

test('a supervisor whom a file makes an operative no longer oversees the leavers from their team', async () => {
  const { company, send } = await office();
  const dana = await company.hire('Dana Whitfield', { role: 'supervisor' });
  const ben = await company.hire('Ben Carter', { supervisorId: dana.id });
  await succeed(company.admin.patch(`/employer/people/${ben.id}`, { active: false }));
  await succeed(send('people', `${PEOPLE}${dana.email},Dana,Whitfield,operative,,`));
  await succeed(company.admin.patch(`/employer/people/${ben.id}`, { active: true }));
  expect((await dana.get(`/team/members/${ben.id}/shifts`)).status).toBe(404);
});

test('every wrong cell is named by the row that a spreadsheet shows, and nothing is stored', async () => {
  const { wrongCells, list } = await office();
  const rows = [
    'ok@example.com,"Two\nLines",Fine,,,',
    '',
    'nobody,Bo,Lee,boss,,',
    'cy@example.com,,Ng,,Amara Okafor,P-1',
    'ok@example.com,Other,Fine,,,',
  ];
  expect(await wrongCells('people', `Staff list\n\n${PEOPLE}${rows.join('\n')}`)).toEqual([
    '6 email: “nobody”: Enter an e-mail address, such as name@example.com.',
    '6 role: “boss”: This must be one of: operative, supervisor.',
    '7 first name: This is required.',
    '7 supervisor: “Amara Okafor” is an operative. Give them the role supervisor.',
    '7 payroll id: “P-1” is also the payroll ID of Amara Okafor.',
    '8 first name: Row 4 has the same e-mail, but differs here. Make them agree, or remove one.',
  ]);
  expect(await list('people')).toHaveLength(2);
});

test('a site list gives the same site however it was saved', async () => {
  const { send, list } = await office();
  await succeed(
    send('sites', `${SITES}Café Süd,"Am Markt 1, Münster",51.96,7.62,,"Ring ""twice""\nthen wait"`),
  );
  expect((await list<Site>('sites'))[0]).toMatchObject({
    address: 'Am Markt 1, Münster',
    lat: 51.96,
    radiusM: 150,
    accessNotes: 'Ring "twice"\nthen wait',
  });

  const variants = [
    '\ufeffOur sites;;\r\n\r\nID;Site Name;Straße;Ort;LNG;Lat\r\n1;café-süd;Am Markt 1;Münster;7,62;51,96\r\n;;;;;\r\n2;Café Süd;Am Markt 1;Münster;7,62;51,96\r\n',
    'NAME\tAddress\tlatitude\tlon\tAccess_Notes\rCafé Süd \tAm Markt 1, Münster\t51.96\t7.62\t"Ring ""twice""\rthen wait"',
    workbook({
      Cover: [['Prepared for the office']],
      Sites: [['Name', 'Address', 'Lat', 'Long'], [], ['Café Süd', 'Am Markt 1, Münster', 51.96, '7,62']],
    }),
  ];
  for (const file of variants)
    expect((await send('sites', file)).body).toEqual({ created: 0, updated: 0, unchanged: 1 });
});

test('unknown headers are asked about, then mapped and joined', async () => {
  const { send, list } = await office();
  const file = 'Lokale\nNazwa,Ulica,Miasto,Y,X\nBiuro,Długa 5,Łódź,51.76,19.46';
  expect((await send('sites', file)).body.error).toMatchObject({
    code: 'unmatched_columns',
    rows: { length: 4 },
  });
  expect((await send('sites/layout', file)).body).toMatchObject({
    headerRow: 2,
    headers: ['Nazwa', 'Ulica', 'Miasto', 'Y', 'X'],
  });
  expect((await send('sites', file, { mapping: '{"name":' })).status).toBe(400);

  const mapping = { name: ['Nazwa'], address: ['Ulica', 'Miasto'], latitude: ['Y'], longitude: ['X'] };
  await succeed(send('sites', file, { mapping: JSON.stringify(mapping) }));
  expect((await list<Site>('sites'))[0]).toMatchObject({
    name: 'Biuro',
    address: 'Długa 5, Łódź',
    lng: 19.46,
  });
});

test('shifts are imported once, from text or from a workbook’s date and time cells, with one alert', async () => {
  const { company, amara, send, list } = await office();
  const file = `${SHIFTS}27/03/2027,10:00:00 PM,6:10 am,harbour-house,"Okafor, Amara",,Bins; Stairs\n01/04/2027,09:00,17:00,Harbour House,P-1,,\n01/04/2027,09:00,17:00,Harbour House,,,`;
  const results = await Promise.all([succeed(send('shifts', file)), succeed(send('shifts', file))]);
  expect(results.map(({ created }) => created).sort()).toEqual([0, 3]);
  const [night, day] = await list<Shift>('shifts');
  expect([night, day]).toMatchObject([
    {
      start: '2027-03-27T22:00:00.000Z',
      end: '2027-03-28T05:10:00.000Z',
      assigneeIds: [amara.id],
      tasks: [{ title: 'Bins' }, { title: 'Stairs' }],
    },
    { start: '2027-04-01T08:00:00.000Z' },
  ]);
  expect((await amara.get('/alerts')).body).toMatchObject({ items: [{ details: { count: 2 } }] });

  const cells = [
    { date: 46473 },
    { time: 22 / 24 },
    { time: 0.256944444444444 },
    'Harbour House',
    amara.email,
    'Side door',
  ];
  expect((await send('shifts', workbook({ Rota: [SHIFTS.trim().split(','), cells] }))).body).toEqual({
    created: 0,
    updated: 1,
    unchanged: 0,
  });
  expect((await list<Shift>('shifts'))[0]).toMatchObject({
    end: night!.end,
    instructions: 'Side door',
    tasks: night!.tasks,
  });

  await succeed(company.admin.patch(`/employer/shifts/${night!.id}`, { status: 'cancelled' }));
  expect((await send('shifts', file)).body).toEqual({ created: 0, updated: 0, unchanged: 3 });
});

test('day and month are never guessed', async () => {
  const { send, list, wrongCells } = await office();
  const on = (...dates: string[]) =>
    SHIFTS + dates.map((date) => `${date},09:00,10:00,Harbour House,,,`).join('\n');
  expect((await send('shifts', on('03/04/2027'))).body.error).toMatchObject({
    code: 'date_order_needed',
    message: expect.stringContaining('cannot be told apart'),
  });
  expect(await wrongCells('shifts', on('13/04/2027', '04/14/2027'))).toEqual([
    '3 date: “04/14/2027” does not have the day first, as the date in row 2 does.',
  ]);

  await succeed(send('shifts?dateOrder=mdy', on('03/04/2027')));
  await succeed(send('shifts', on('03/05/2027', '03/15/2027')));
  expect((await list<Shift>('shifts')).map(({ start }) => start.slice(0, 10))).toEqual([
    '2027-03-04',
    '2027-03-05',
    '2027-03-15',
  ]);
});

test('a name that fits two sites, or no one, is an error', async () => {
  const { company, wrongCells } = await office();
  await company.addSite({ address: '1 Dock Road, Salford' });
  const rows = [
    '2027-03-04,9:00,9:00,Harbour House,Amra Okafor,,',
    '2027-03-04,9:00,17:00,"Harbour House, 1 Dock Road, Salford",,,',
  ];
  expect(await wrongCells('shifts', SHIFTS + rows.join('\n'))).toEqual([
    '2 end: The end is the same as the start.',
    expect.stringContaining('2 site: “Harbour House” fits 2 sites.'),
    expect.stringContaining('2 workers: No one here is called “Amra Okafor”.'),
  ]);
});

test('a rota as an office types it: a column for each worker, no accents, and a full stop too many', async () => {
  const { company, send, wrongCells } = await office();
  await company.addSite({ name: 'St Mary’s' });
  await succeed(send('people', PEOPLE + 'jose@example.com,José,Núñez,Cleaner,n/a,'));
  const header = 'Date,Start,End,Site,Cleaner,Cleaner 2\n';
  const { preview } = await succeed(
    send(
      'shifts?dryRun=true',
      header + `15/03/2027,9,5pm,St. Mary's,"Okafor, Amara + Helen Marsh",Jose Nunez`,
    ),
  );
  expect(preview?.[0]?.cells.slice(1, 5)).toEqual([
    '09:00',
    '17:00',
    'St Mary’s',
    'Amara Okafor; Helen Marsh; José Núñez',
  ]);
  const rows = ['15/03/2027,9,5,Harbour House,,', '15/03/2027,22:00,6:00,Harbour House,,'];
  expect(await wrongCells('shifts', header + rows.join('\n'))).toEqual([
    '2 end: “5” could be that afternoon or the next morning. Add AM or PM.',
  ]);
});

test('a file that cannot be read is refused with its cause', async () => {
  const { send } = await office();
  const sound = workbook({ Sites: [['name']] });
  const swollen = Buffer.from(sound);
  const DECLARED_SIZE = 24;
  swollen.writeUInt32LE(4e9, swollen.lastIndexOf('PK\x01\x02') + DECLARED_SIZE);
  const cases: [string | Buffer, number, string][] = [
    [Buffer.from(`${SITES}Café,Straße 1,1,1,,`, 'latin1'), 422, 'CSV UTF-8'],
    [Buffer.from(SITES, 'utf16le'), 422, 'CSV UTF-8'],
    ['\n\n', 422, 'empty'],
    [`${SITES}A,"1 Road,1,1,,\nB,2 Road,1,1,,`, 422, 'Row 2: A cell opens with a quotation mark'],
    [`${SITES}A,1 Road,1,1,,"Ring\nB,2 Road,1,1,,"Knock"`, 422, 'Row 2: A cell opens with a quotation mark'],
    [`${SITES}A,1 Road,53,47,-2,25,150,`, 422, 'under no header'],
    [`${SITES}A,#N/A,1,1,,`, 422, 'a formula’s error'],
    [sound.subarray(0, 300), 422, 'damaged'],
    [swollen, 413, 'holds too much'],
    [workbook({ Sites: '<row r="1048576"><c r="XFD1048576"><v>1</v></c></row>' }), 413, 'holds too much'],
    [workbook({ Sites: [['name'], ...Array<number[]>(50_001).fill([1])] }), 413, 'holds too much'],
    [SITES + 'A,B,1,1,,\n'.repeat(50_001), 413, '50,000 rows'],
  ];
  for (const [file, status, cause] of cases) {
    expect(await send('sites', file)).toMatchObject({
      status,
      body: { error: { message: expect.stringContaining(cause) } },
    });
  }
});

test('a workbook’s titles do not count towards its 50,000 rows', async () => {
  const { send } = await office();
  const top = [['Our sites'], ['March 2027'], ['no', 'name', 'address', 'lat', 'lon'], [1, 'A', 'B', 1, 1]];
  const file = workbook({ Sites: [...top, ...Array<number[]>(49_999).fill([1])] });
  expect((await send('sites', file)).body).toMatchObject({ created: 1 });
});

test('each template is the header that its import reads', async () => {
  const { company, send } = await office();
  for (const [kind, header] of Object.entries({ people: PEOPLE, sites: SITES, shifts: SHIFTS })) {
    const { bytes } = await company.admin.get(`/employer/imports/${kind}/template`);
    expect(new TextDecoder().decode(bytes)).toBe(header);
    expect((await send(kind, bytes)).body).toEqual({ created: 0, updated: 0, unchanged: 0 });
  }
});
