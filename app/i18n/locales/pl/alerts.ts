import type { Translation } from '../../translation';

export const alerts: Translation<'pl'>['alerts'] = {
  title: 'Powiadomienia',
  new: 'Nowe',
  markAllRead: 'Oznacz jako przeczytane',
  none: 'Brak powiadomień',
  noneAdvice: 'Tu pojawią się nowości w grafiku, wiadomości i paski wypłat.',
};
