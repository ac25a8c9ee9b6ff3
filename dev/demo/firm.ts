/** Brightwell Cleaning, an invented firm in Manchester. */
import { DEMO_WORKER } from './logins';

export const FIRM = { name: 'Brightwell Cleaning', timezone: 'Europe/London', primaryColor: '#0F766E' };

export const CLEANERS = [
  DEMO_WORKER.name,
  'Łukasz Nowak',
  'Ioana Ștefan',
  'João Pereira',
  'Marisol Vega',
  'Kwame Mensah',
  'Siobhán O’Neill',
];

export const SITES = {
  harbour: {
    name: 'Harbour House',
    address: '12 Quay Street, Manchester M3 3HN',
    lat: 53.4786,
    lng: -2.2512,
    accessNotes: 'Use the side door on Byrom Street. The key safe is behind the bins.',
    taskTitles: [
      'Empty bins on floors 1 to 3',
      'Vacuum the meeting rooms',
      'Clean the kitchen',
      'Restock the washrooms',
    ],
  },
  clinic: {
    name: 'Alder Road Clinic',
    address: '48 Alder Road, Stretford M32 8QA',
    lat: 53.4466,
    lng: -2.3087,
    radiusM: 100,
    accessNotes: 'Sign in at reception and collect a visitor badge.',
    taskTitles: ['Disinfect the treatment rooms', 'Mop the waiting area', 'Take out clinical waste'],
  },
  mill: {
    name: 'Cotton Mill Studios',
    address: '5 Jersey Street, Ancoats M4 6JA',
    lat: 53.4847,
    lng: -2.2265,
    accessNotes: 'There is no signal in the basement. Your clock-ins are sent when you come up.',
    taskTitles: ['Sweep the stairwells', 'Clean the lifts', 'Mop the basement gym'],
  },
  school: {
    name: 'Oakfield Primary School',
    address: 'Oakfield Lane, Didsbury M20 6RW',
    lat: 53.4171,
    lng: -2.2314,
    radiusM: 200,
    accessNotes: 'The caretaker opens the gate at 16:00.',
    taskTitles: ['Wipe desks and chairs', 'Buff the hall floor', 'Clean the toilets', 'Lock the windows'],
  },
};

type SiteKey = keyof typeof SITES;

const WEEKDAYS = [1, 2, 3, 4, 5];

/** The repeating shifts. A crew is named by first names. */
export const ROTA: {
  site: SiteKey;
  crew: string[];
  from: string;
  to: string;
  weekdays: number[];
  instructions?: string;
}[] = [
  {
    site: 'harbour',
    crew: ['Amara', 'Łukasz'],
    from: '06:00',
    to: '11:00',
    weekdays: WEEKDAYS,
    instructions: 'Start on the third floor: the first meetings are at 08:30.',
  },
  {
    site: 'clinic',
    crew: ['Amara'],
    from: '17:30',
    to: '20:00',
    weekdays: [1, 3, 5],
    instructions: 'Yellow cloths in treatment rooms only.',
  },
  { site: 'clinic', crew: ['Ioana'], from: '07:00', to: '13:00', weekdays: [...WEEKDAYS, 6] },
  { site: 'mill', crew: ['Dana', 'João'], from: '09:00', to: '16:00', weekdays: WEEKDAYS },
  { site: 'school', crew: ['Marisol', 'Siobhán'], from: '16:00', to: '22:00', weekdays: WEEKDAYS },
  { site: 'mill', crew: ['Kwame'], from: '22:00', to: '06:00', weekdays: [1, 2, 3, 4, 7] },
];

/** How many whole weeks the firm has already worked on its first start. */
export const PAST_WEEKS = 3;
