import type { Translation } from '../../translation';

export const home: Translation<'es'>['home'] = {
  greeting: {
    morning: 'Buenos días, {{name}}',
    afternoon: 'Buenas tardes, {{name}}',
    evening: 'Hola, {{name}}',
  },
  nextShift: 'Próximo turno',
  openShift: 'Abrir turno',
  weekHours: 'Horas esta semana',
  unreadAlerts: 'Avisos sin leer',
  teamStatus: 'Estado del equipo',
  teamStatusHint: 'Mira quién ha fichado',
};
