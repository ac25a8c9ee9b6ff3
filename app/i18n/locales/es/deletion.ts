import type { Translation } from '../../translation';

export const deletion: Translation<'es'>['deletion'] = {
  action: 'Pedir el borrado de datos',
  question: '¿Pedir que borren tus datos?',
  erased: 'Se borran tu nombre, correo, rutas, ubicaciones y mensajes.',
  kept: 'Tu empresa conserva tus horas y documentos de pago con tu número de personal. También las fotos de tu trabajo.',
  when: 'Tu empresa lo hará cuando apruebe tu última semana trabajada.',
  afterwards: 'Después no podrás iniciar sesión. Guarda antes las nóminas que necesites.',
  send: 'Enviar solicitud',
  requested: 'Borrado de datos',
  requestedOn: 'Pedido el {{date}}',
};
