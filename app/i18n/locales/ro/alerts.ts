import type { Translation } from '../../translation';

export const alerts: Translation<'ro'>['alerts'] = {
  title: 'Alerte',
  new: 'Nouă',
  markAllRead: 'Marchează ca citite',
  none: 'Nicio alertă încă',
  noneAdvice: 'Aici apar modificările de ture, mesajele și fluturașii.',
};
