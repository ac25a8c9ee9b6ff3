import type { Translation } from '../../translation';

export const profile: Translation<'pl'>['profile'] = {
  roles: { operative: 'Pracownik', supervisor: 'Koordynator' },
  thisPhone: 'Ten telefon',
  tracking: {
    off: 'Śledzenie lokalizacji wyłączone',
    recording: 'Zapisujemy Twoją trasę',
    while_using: 'Twoja trasa może być niepełna',
    not_recording: 'Twoja trasa nie jest zapisywana',
    onlyAtWork: 'Działa tylko od początku do końca pracy.',
    lastFix: 'Ostatnia pozycja: {{when}}',
    noFix: 'Jeszcze brak pozycji',
    check: 'Sprawdź uprawnienia',
  },
  battery: {
    fine: 'Ustawienia baterii są w porządku',
    saver: 'Oszczędzanie baterii włączone',
    saverAdvice: 'Może przerywać zapis trasy. Wyłącz je na czas pracy.',
    optimised: 'Użycie baterii jest ograniczone',
    optimisedAdvice: 'Może przerywać zapis trasy. Ustaw dla Shiftlark „Bez ograniczeń”.',
  },
  settings: 'Ustawienia',
  push: 'Powiadomienia',
  pushHint: 'Grafik, wiadomości i przypomnienia',
  followPhone: 'Jak w telefonie',
  appearance: { title: 'Wygląd', light: 'Jasny', dark: 'Ciemny' },
  language: 'Język',
  languageIs: 'Język: {{language}}',
  account: 'Konto',
  signOut: {
    action: 'Wyloguj się',
    question: 'Wylogować się?',
    queue: 'Niewysłane wpisy zostaną w telefonie. Wyślemy je, gdy znów się zalogujesz.',
    route: 'Zapis trasy się zatrzyma.',
    clock: 'Wylogowanie nie kończy pracy.',
  },
};
