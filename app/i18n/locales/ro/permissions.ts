import type { Translation } from '../../translation';

export const permissions: Translation<'ro'>['permissions'] = {
  title: 'Permisiuni',
  allowed: 'Permis',
  off: 'Oprit',
  approximate: 'Aproximativă',
  tapToAllow: 'Atinge ca să permiți',
  turnOn: 'Activează',
  location: {
    name: 'Locație',
    title: 'Permite locația la lucru',
    what: 'Shiftlark verifică dacă ești la obiectiv și îți înregistrează traseul.',
    who: 'Doar tu și biroul firmei vedeți unde ai fost.',
    when: 'Funcționează de la intrare până la ieșire, chiar și cu aplicația închisă.',
  },
  background: {
    name: 'Locație în fundal',
    title: 'Înregistrează cu ecranul stins',
    what: 'Acum permite locația tot timpul, ca traseul să se înregistreze și cu aplicația închisă.',
    who: 'Doar tu și biroul firmei vedeți unde ai fost.',
    when: 'Se oprește mereu când pontezi ieșirea.',
  },
  camera: {
    name: 'Cameră foto',
    title: 'Fă poze muncii tale',
    what: 'Pozele arată obiectivul înainte și după, plus problemele pe care le sesizezi.',
    who: 'Pozele turei sunt văzute de colegii de tură, de supervizor și de birou.',
    when: 'Camera se deschide doar când vrei tu.',
  },
  notifications: {
    name: 'Notificări',
    title: 'Află ce se schimbă',
    what: 'Primești ture noi, modificări, mesaje și mementouri.',
    who: 'Vezi când încă nu ai pontat ieșirea.',
    when: 'Poți opri alertele din Profil.',
  },
  notificationsOff: 'Notificările sunt oprite, așa că poți rata o modificare de tură.',
  blocked: {
    denied: {
      title: 'Ca să pontezi, e nevoie de locație',
      text: 'Shiftlark o folosește ca să arate că ești la obiectiv. Permite locația în Setări, apoi revino.',
    },
    approximate: {
      title: 'E nevoie de locația exactă',
      text: 'Locația aproximativă nu arată că ești la obiectiv. Activează locația exactă în Setări.',
    },
    switched_off: {
      title: 'Locația este oprită',
      text: 'Shiftlark o folosește ca să arate că ești la obiectiv. Pornește locația în Setări, apoi revino.',
    },
    route_warning: {
      title: 'Traseul poate fi incomplet',
      text: 'Poți ponta oricum. Ca să se înregistreze tot traseul, permite locația tot timpul în Setări.',
    },
  },
};
