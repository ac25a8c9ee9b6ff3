import type { Translation } from '../../translation';

export const profile: Translation<'es'>['profile'] = {
  roles: { operative: 'Personal operativo', supervisor: 'Responsable' },
  thisPhone: 'Este teléfono',
  tracking: {
    off: 'Tu ubicación no se registra',
    recording: 'Registrando tu ruta',
    while_using: 'Tu ruta puede quedar incompleta',
    not_recording: 'Tu ruta no se está registrando',
    onlyAtWork: 'Solo se registra entre la entrada y la salida.',
    lastFix: 'Última posición: {{when}}',
    noFix: 'Aún sin posición',
    check: 'Revisar permisos',
  },
  battery: {
    fine: 'Ajustes de batería correctos',
    saver: 'Ahorro de batería activado',
    saverAdvice: 'Puede interrumpir tu ruta. Desactívalo mientras trabajas.',
    optimised: 'Uso de batería restringido',
    optimisedAdvice: 'Puede interrumpir tu ruta. Deja Shiftlark sin restricciones.',
  },
  settings: 'Ajustes',
  push: 'Notificar avisos',
  pushHint: 'Turnos, mensajes y recordatorios',
  followPhone: 'Como el teléfono',
  appearance: { title: 'Aspecto', light: 'Claro', dark: 'Oscuro' },
  language: 'Idioma',
  languageIs: 'Idioma: {{language}}',
  account: 'Cuenta',
  signOut: {
    action: 'Cerrar sesión',
    question: '¿Cerrar sesión?',
    queue: 'Los envíos pendientes se quedan en este teléfono y saldrán cuando vuelvas a iniciar sesión.',
    route: 'La ruta deja de registrarse.',
    clock: 'Cerrar sesión no ficha tu salida.',
  },
};
