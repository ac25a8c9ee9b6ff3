import type { Translation } from '../../translation';

export const home: Translation<'pt'>['home'] = {
  greeting: {
    morning: 'Bom dia, {{name}}',
    afternoon: 'Boa tarde, {{name}}',
    evening: 'Boa noite, {{name}}',
  },
  nextShift: 'Próximo turno',
  openShift: 'Abrir turno',
  weekHours: 'Horas da semana',
  unreadAlerts: 'Avisos por ler',
  teamStatus: 'Estado da equipa',
  teamStatusHint: 'Veja quem está em serviço',
};
