import type { Translation } from '../../translation';

export const alerts: Translation<'pt'>['alerts'] = {
  title: 'Avisos',
  new: 'Novo',
  markAllRead: 'Marcar todos como lidos',
  none: 'Ainda sem avisos',
  noneAdvice: 'As alterações de turnos, as mensagens e os recibos aparecem aqui.',
};
