import type { Translation } from '../../translation';

export const alerts: Translation<'es'>['alerts'] = {
  title: 'Avisos',
  new: 'Nuevo',
  markAllRead: 'Marcar todo como leído',
  none: 'Aún no hay avisos',
  noneAdvice: 'Aquí verás los cambios de turno, los mensajes y las nóminas.',
};
