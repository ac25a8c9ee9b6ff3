import type { MailWords } from './en';

export const pl: MailWords = {
  greeting: 'Dzień dobry, {{name}}!',
  codeSubject: '{{code}} to Twój kod logowania do Shiftlark',
  codeIntro: 'Wpisz ten kod, aby zalogować się na konto w firmie {{company}}:',
  codeAdvice:
    'Kod jest jednorazowy i ważny przez {{minutes}} min. Nikomu go nie podawaj. Jeśli to nie Twoja prośba, zignoruj tę wiadomość.',
  invitationSubject: 'Firma {{company}} zaprasza Cię do Shiftlark',
  invitationIntro:
    'Firma {{company}} udostępnia Twoje zmiany, godziny pracy i paski wypłat w aplikacji Shiftlark.',
  invitationSteps:
    '1. Zainstaluj Shiftlark w telefonie.\n2. Wpisz kod firmy {{companyCode}}.\n3. Wpisz swój adres e-mail: {{email}}.',
  invitationAdvice: 'Następnie wyślemy Ci e-mailem kod logowania. Hasło nie jest potrzebne.',
  shiftsSubject: '{{company}}: Twój grafik się zmienił',
  shiftsIntro:
    'Twój grafik na najbliższe 48 godzin się zmienił, a aplikacja w Twoim telefonie jeszcze go nie pobrała.',
  shift_new: 'Nowa zmiana: {{site}}, {{when}}',
  shift_changed: 'Zaktualizowana zmiana: {{site}}, {{when}}',
  shift_cancelled: 'Odwołana zmiana: {{site}}, {{when}}',
  shiftsAdvice: 'Otwórz Shiftlark, aby zobaczyć szczegóły.',
};
