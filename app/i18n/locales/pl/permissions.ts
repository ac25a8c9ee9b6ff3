import type { Translation } from '../../translation';

export const permissions: Translation<'pl'>['permissions'] = {
  title: 'Uprawnienia',
  allowed: 'Wł.',
  off: 'Wył.',
  approximate: 'Przybliżona',
  tapToAllow: 'Dotknij, aby zezwolić',
  turnOn: 'Włącz',
  location: {
    name: 'Lokalizacja',
    title: 'Udostępniaj lokalizację w pracy',
    what: 'Shiftlark sprawdza, czy jesteś na obiekcie, i zapisuje Twoją trasę.',
    who: 'Twoją trasę widzisz tylko Ty i biuro Twojej firmy.',
    when: 'Działa od początku do końca pracy, także przy zamkniętej aplikacji.',
  },
  background: {
    name: 'Lokalizacja w tle',
    title: 'Zapisuj przy wyłączonym ekranie',
    what: 'Teraz zezwól na lokalizację zawsze, aby trasa zapisywała się przy zamkniętej aplikacji.',
    who: 'Twoją trasę widzisz tylko Ty i biuro Twojej firmy.',
    when: 'Zawsze się wyłącza, gdy kończysz pracę.',
  },
  camera: {
    name: 'Aparat',
    title: 'Rób zdjęcia swojej pracy',
    what: 'Zdjęcia pokazują obiekt przed pracą i po niej oraz zgłaszane problemy.',
    who: 'Zdjęcia ze zmiany widzi Twoja ekipa, koordynator i biuro.',
    when: 'Aparat włącza się tylko wtedy, gdy chcesz.',
  },
  notifications: {
    name: 'Powiadomienia',
    title: 'Bądź na bieżąco',
    what: 'Dostawaj nowości w grafiku, wiadomości i przypomnienia.',
    who: 'Zobaczysz, gdy Twój czas pracy nadal się liczy.',
    when: 'Powiadomienia wyłączysz w Profilu.',
  },
  notificationsOff: 'Powiadomienia są wyłączone, więc możesz przeoczyć nowy grafik.',
  blocked: {
    denied: {
      title: 'Do rozpoczęcia pracy potrzebna jest lokalizacja',
      text: 'Shiftlark potwierdza nią, że jesteś na obiekcie. Zezwól na lokalizację w Ustawieniach i wróć tutaj.',
    },
    approximate: {
      title: 'Potrzebna jest dokładna lokalizacja',
      text: 'Przybliżona lokalizacja nie potwierdzi, że jesteś na obiekcie. Włącz dokładną w Ustawieniach.',
    },
    switched_off: {
      title: 'Lokalizacja jest wyłączona',
      text: 'Shiftlark potwierdza nią, że jesteś na obiekcie. Włącz lokalizację w Ustawieniach i wróć tutaj.',
    },
    route_warning: {
      title: 'Twoja trasa może być niepełna',
      text: 'Nadal możesz zacząć pracę. Aby zapisać całą trasę, w Ustawieniach zezwól na lokalizację zawsze.',
    },
  },
};
