import type { Translation } from '../../translation';

export const home: Translation<'pl'>['home'] = {
  greeting: {
    morning: 'Dzień dobry, {{name}}',
    afternoon: 'Dzień dobry, {{name}}',
    evening: 'Dobry wieczór, {{name}}',
  },
  nextShift: 'Następna zmiana',
  openShift: 'Otwórz zmianę',
  weekHours: 'Godziny w tym tygodniu',
  unreadAlerts: 'Nowe powiadomienia',
  teamStatus: 'Status zespołu',
  teamStatusHint: 'Zobacz, kto jest w pracy',
};
