import type { Translation } from '../../translation';

export const profile: Translation<'ro'>['profile'] = {
  roles: { operative: 'Personal de teren', supervisor: 'Supervizor' },
  thisPhone: 'Acest telefon',
  tracking: {
    off: 'Urmărirea locației e oprită',
    recording: 'Traseul se înregistrează',
    while_using: 'Traseul poate fi incomplet',
    not_recording: 'Traseul nu se înregistrează',
    onlyAtWork: 'Funcționează doar între intrare și ieșire.',
    lastFix: 'Ultima poziție: {{when}}',
    noFix: 'Nicio poziție încă',
    check: 'Vezi permisiunile',
  },
  battery: {
    fine: 'Setările bateriei sunt bune',
    saver: 'Economisirea bateriei e pornită',
    saverAdvice: 'Poate întrerupe traseul. Oprește-o cât lucrezi.',
    optimised: 'Folosirea bateriei e limitată',
    optimisedAdvice: 'Poate întrerupe traseul. Lasă Shiftlark fără restricții.',
  },
  settings: 'Setări',
  push: 'Notificări la alerte',
  pushHint: 'Ture, mesaje și mementouri',
  followPhone: 'Ca pe telefon',
  appearance: { title: 'Aspect', light: 'Luminos', dark: 'Întunecat' },
  language: 'Limbă',
  languageIs: 'Limbă: {{language}}',
  account: 'Cont',
  signOut: {
    action: 'Deconectează-te',
    question: 'Te deconectezi?',
    queue: 'Elementele netrimise rămân pe telefon și se trimit când te conectezi din nou.',
    route: 'Înregistrarea traseului se oprește.',
    clock: 'Deconectarea nu îți pontează ieșirea.',
  },
};
