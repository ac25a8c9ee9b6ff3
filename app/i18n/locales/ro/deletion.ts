import type { Translation } from '../../translation';

export const deletion: Translation<'ro'>['deletion'] = {
  action: 'Cere ștergerea datelor',
  question: 'Ceri ștergerea datelor tale?',
  erased: 'Se șterg numele, e-mailul, traseele, locațiile și mesajele tale.',
  kept: 'Orele și documentele salariale rămân la angajator, sub numărul tău de marcă. La fel și pozele muncii tale.',
  when: 'Angajatorul face asta după ce îți aprobă ultima săptămână lucrată.',
  afterwards: 'Apoi nu te mai poți conecta. Salvează mai întâi fluturașii de care ai nevoie.',
  send: 'Trimite cererea',
  requested: 'Ștergerea datelor',
  requestedOn: 'Cerută pe {{date}}',
};
