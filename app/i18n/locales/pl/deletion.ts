import type { Translation } from '../../translation';

export const deletion: Translation<'pl'>['deletion'] = {
  action: 'Poproś o usunięcie danych',
  question: 'Poprosić o usunięcie danych?',
  erased: 'Twoje imię i nazwisko, e-mail, trasy, lokalizacje i wiadomości zostaną usunięte.',
  kept: 'Godziny i dokumenty płacowe zostaną u pracodawcy pod Twoim numerem kadrowym. Zdjęcia Twojej pracy też.',
  when: 'Pracodawca zrobi to po zatwierdzeniu Twojego ostatniego tygodnia pracy.',
  afterwards: 'Potem już się nie zalogujesz. Najpierw zapisz potrzebne paski wypłat.',
  send: 'Wyślij prośbę',
  requested: 'Usunięcie danych',
  requestedOn: 'Prośba z {{date}}',
};
