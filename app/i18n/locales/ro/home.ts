import type { Translation } from '../../translation';

export const home: Translation<'ro'>['home'] = {
  greeting: {
    morning: 'Bună dimineața, {{name}}',
    afternoon: 'Bună ziua, {{name}}',
    evening: 'Bună seara, {{name}}',
  },
  nextShift: 'Tura următoare',
  openShift: 'Vezi tura',
  weekHours: 'Orele săptămânii',
  unreadAlerts: 'Alerte necitite',
  teamStatus: 'Starea echipei',
  teamStatusHint: 'Vezi cine e la lucru',
};
