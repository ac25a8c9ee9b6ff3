import type { Column, ImportKind } from './types';

export interface GuidedColumn<Name extends string = string> extends Column<Name> {
  hint: string;
  example: string;
}

const WHOLE_NAME = ['full name', 'employee name', 'staff name', 'name'];

/** Each import's columns, in the order of its template. */
export const IMPORT_COLUMNS = {
  people: [
    {
      name: 'email',
      required: true,
      synonyms: ['work email', 'email address', 'work email address', 'mail'],
      hint: 'Where their sign-in code goes. It also finds someone who is already here.',
      example: 'maria@example.com',
    },
    {
      name: 'first name',
      required: true,
      synonyms: ['forename', 'forenames', 'given name', 'first names', 'first'],
      combined: WHOLE_NAME,
      hint: 'As colleagues will see it. One “Name” column will do for both, as “Maria Silva” or “Silva, Maria”.',
      example: 'Maria',
    },
    {
      name: 'last name',
      required: true,
      synonyms: ['surname', 'family name', 'last'],
      combined: WHOLE_NAME,
      hint: 'As payroll knows it.',
      example: 'Silva',
    },
    {
      name: 'role',
      required: false,
      synonyms: [],
      hint: 'Operative or supervisor. A new person with none is an operative.',
      example: 'operative',
    },
    {
      name: 'supervisor',
      required: false,
      synonyms: ['supervisor email', 'supervisor name', 'line manager', 'manager', 'reports to'],
      hint: 'Their supervisor’s e-mail, full name or payroll ID. They can be anywhere in the same file.',
      example: 'Sam Taylor',
    },
    {
      name: 'payroll id',
      required: false,
      synonyms: [
        'payroll number',
        'payroll no',
        'employee id',
        'employee number',
        'employee no',
        'staff number',
        ...['payroll ref', 'employee ref', 'employee reference', 'emp no', 'emp id', 'staff no', 'staff id'],
        ...['works number', 'works no', 'gusto employee id', 'file number'],
      ],
      hint: 'The number that your payroll knows them by.',
      example: 'P-0142',
    },
  ],
  sites: [
    {
      name: 'name',
      required: true,
      synonyms: ['site name', 'site', 'location name', 'location', 'building'],
      hint: 'With the address, it finds a site that is already here.',
      example: 'Town Library',
    },
    {
      name: 'address',
      required: true,
      synonyms: ['full address', 'site address', 'adresse'],
      parts: [
        ...['address 1', 'address 2', 'address 3', 'address line 1', 'address line 2', 'address line 3'],
        ...[
          'street',
          'street address',
          'town',
          'city',
          'county',
          'postcode',
          'postal code',
          'zip',
          'zip code',
        ],
        ...['strasse', 'plz', 'ort', 'plz ort'],
      ],
      hint: 'One column, or several (street, town, postcode) to be joined.',
      example: '1 High Street, Leeds LS1 4AP',
    },
    {
      name: 'latitude',
      required: true,
      synonyms: ['lat'],
      hint: 'In degrees, from -90 to 90.',
      example: '53.7997',
    },
    {
      name: 'longitude',
      required: true,
      synonyms: ['lng', 'lon', 'long'],
      hint: 'In degrees, from -180 to 180. West is negative.',
      example: '-1.5492',
    },
    {
      name: 'radius',
      required: false,
      synonyms: ['radius m', 'radius metres', 'radius meters', 'geofence', 'geofence radius'],
      hint: 'How near, in metres, counts as on site. A new site with none takes your usual radius.',
      example: '150',
    },
    {
      name: 'access notes',
      required: false,
      synonyms: ['access', 'access instructions'],
      hint: 'How to get in. Only people with a shift there see it.',
      example: 'Side door, ask at reception',
    },
  ],
  shifts: [
    {
      name: 'date',
      required: true,
      synonyms: ['shift date', 'start date', 'day'],
      hint: 'The day on which the shift starts, with its year.',
      example: '2027-03-15',
    },
    {
      name: 'start',
      required: true,
      synonyms: ['start time', 'shift start', 'starts', 'from', 'time in'],
      hint: 'On your company’s clock, as 18:00 or 6:00 PM.',
      example: '18:00',
    },
    {
      name: 'end',
      required: true,
      synonyms: ['end time', 'shift end', 'ends', 'finish', 'finish time', 'to', 'until', 'time out'],
      hint: 'An end before the start is the next day.',
      example: '21:30',
    },
    {
      name: 'site',
      required: true,
      synonyms: ['site name', 'location', 'building'],
      hint: 'The site’s name. Where two share a name, add a comma and the address.',
      example: 'Town Library',
    },
    {
      name: 'workers',
      required: true,
      synonyms: [
        'worker',
        'people',
        'staff',
        'employees',
        'employee',
        'cleaners',
        'cleaner',
        'assigned to',
        'email',
      ],
      parts: [],
      numbered: true,
      hint: 'E-mails, full names or payroll IDs, with semicolons between them. Empty leaves the shift unassigned.',
      example: 'Maria Silva; tomasz@example.com',
    },
    {
      name: 'instructions',
      required: false,
      synonyms: ['special instructions', 'shift notes'],
      hint: 'Shown at the top of the shift.',
      example: 'The boardroom is in use until 19:00',
    },
    {
      name: 'tasks',
      required: false,
      synonyms: ['task', 'task list', 'checklist', 'duties'],
      hint: 'With semicolons between them. A new shift with none takes the site’s saved list.',
      example: 'Empty bins; Vacuum the stairs',
    },
  ],
} as const satisfies Record<ImportKind, readonly GuidedColumn[]>;

export type ColumnName<Kind extends ImportKind> = (typeof IMPORT_COLUMNS)[Kind][number]['name'];
