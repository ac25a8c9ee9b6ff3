import type { Translation } from '../../translation';

export const team: Translation<'ro'>['team'] = {
  title: 'Starea echipei',
  empty: 'Nimeni în echipă încă',
  emptyAdvice: 'Biroul adaugă oameni în echipa ta.',
  lastUpdate: 'Ultima actualizare: {{when}}. Între timp pot fi schimbări.',
  workingSince: '{{site}}, de la {{time}}',
  dueAt: '{{site}}, planificat: {{time}}',
  nothingDue: 'Nicio tură în curând',
  concerns: {
    late: 'Întârziere',
    missed: 'Absență',
    automatic: 'Ieșire automată',
    unverified: 'Neconfirmat',
    presence_gap: 'O vreme fără poziție la obiectiv',
  },
  message: 'Scrie un mesaj',
  review: 'Ture și poze',
  noShifts: 'Nicio tură încă',
  noShiftsAdvice: 'Aici apar turele de azi și cele trecute.',
  tasksDone: 'Sarcini făcute: {{done}} din {{total}}',
  taskDone: '{{title}}, făcută',
  taskNotDone: '{{title}}, nefăcută',
  noPhotos: 'Nicio poză înainte sau după',
};
