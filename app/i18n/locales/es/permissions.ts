import type { Translation } from '../../translation';

export const permissions: Translation<'es'>['permissions'] = {
  title: 'Permisos',
  allowed: 'Permitido',
  off: 'Inactivo',
  approximate: 'Aproximada',
  tapToAllow: 'Toca para permitir',
  turnOn: 'Activar',
  location: {
    name: 'Ubicación',
    title: 'Comparte tu ubicación en el trabajo',
    what: 'Shiftlark comprueba que estás en el centro y registra tu ruta.',
    who: 'Aparte de ti, solo la oficina de tu empresa ve dónde has estado.',
    when: 'Funciona desde la entrada hasta la salida, incluso con la aplicación cerrada.',
  },
  background: {
    name: 'Ubicación en segundo plano',
    title: 'Registra con la pantalla apagada',
    what: 'Ahora permite la ubicación siempre, para que tu ruta se registre con la aplicación cerrada.',
    who: 'Aparte de ti, solo la oficina de tu empresa ve dónde has estado.',
    when: 'Siempre se detiene cuando fichas la salida.',
  },
  camera: {
    name: 'Cámara',
    title: 'Haz fotos de tu trabajo',
    what: 'Las fotos muestran el centro antes y después, y los problemas que comuniques.',
    who: 'Las ven quienes comparten tu turno, tu responsable y la oficina.',
    when: 'La cámara solo se abre cuando tú quieres.',
  },
  notifications: {
    name: 'Notificaciones',
    title: 'Entérate de los cambios',
    what: 'Recibe turnos nuevos, cambios, mensajes y recordatorios.',
    who: 'Verás si aún no has fichado la salida.',
    when: 'Puedes desactivar los avisos en Perfil.',
  },
  notificationsOff: 'Las notificaciones están desactivadas y podrías perderte un cambio de turno.',
  blocked: {
    denied: {
      title: 'Para fichar hace falta tu ubicación',
      text: 'Shiftlark la usa para mostrar que estás en el centro. Permite la ubicación en Ajustes y vuelve.',
    },
    approximate: {
      title: 'Hace falta la ubicación precisa',
      text: 'La ubicación aproximada no muestra que estás en el centro. Activa la precisa en Ajustes.',
    },
    switched_off: {
      title: 'La ubicación está desactivada',
      text: 'Shiftlark la usa para mostrar que estás en el centro. Activa la ubicación en Ajustes y vuelve.',
    },
    route_warning: {
      title: 'Tu ruta puede quedar incompleta',
      text: 'Puedes fichar igualmente. Para registrar toda la ruta, permite la ubicación siempre en Ajustes.',
    },
  },
};
