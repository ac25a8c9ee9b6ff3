import type { Translation } from '../../translation';

export const team: Translation<'pl'>['team'] = {
  title: 'Status zespołu',
  empty: 'W zespole nikogo jeszcze nie ma',
  emptyAdvice: 'Osoby do zespołu dodaje biuro.',
  lastUpdate: 'Stan na {{when}}. Od tego czasu mógł się zmienić.',
  workingSince: '{{site}}, od {{time}}',
  dueAt: '{{site}}, w planie: {{time}}',
  nothingDue: 'Na razie nie ma zmiany',
  concerns: {
    late: 'Spóźnienie',
    missed: 'Nieobecność',
    automatic: 'Automatyczny koniec pracy',
    unverified: 'Nie potwierdzono',
    presence_gap: 'Długo bez pozycji na obiekcie',
  },
  message: 'Napisz',
  review: 'Zmiany i zdjęcia',
  noShifts: 'Nie ma jeszcze zmian',
  noShiftsAdvice: 'Tu pojawią się dzisiejsze i wcześniejsze zmiany.',
  tasksDone: 'Zrobione zadania: {{done}} z {{total}}',
  taskDone: '{{title}}, zrobione',
  taskNotDone: '{{title}}, niezrobione',
  noPhotos: 'Brak zdjęć przed i po',
};
