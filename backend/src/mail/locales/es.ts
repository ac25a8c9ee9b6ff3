import type { MailWords } from './en';

export const es: MailWords = {
  greeting: 'Hola, {{name}}:',
  codeSubject: '{{code}} es tu código de acceso a Shiftlark',
  codeIntro: 'Escribe este código para iniciar sesión en {{company}}:',
  codeAdvice:
    'Sirve una sola vez y dura {{minutes}} minutos. No se lo des a nadie. Si no lo has pedido, puedes ignorar este correo.',
  invitationSubject: '{{company}} te ha invitado a Shiftlark',
  invitationIntro: '{{company}} usa la aplicación Shiftlark para tus turnos, horas y nóminas.',
  invitationSteps:
    '1. Instala Shiftlark en tu teléfono.\n2. Escribe el código de empresa {{companyCode}}.\n3. Escribe tu dirección de correo, {{email}}.',
  invitationAdvice: 'Después te enviaremos un código de acceso por correo. No necesitas contraseña.',
  shiftsSubject: '{{company}}: tus turnos han cambiado',
  shiftsIntro:
    'Tu horario de las próximas 48 horas ha cambiado y la aplicación de tu teléfono aún no lo ha recibido.',
  shift_new: 'Turno nuevo: {{site}}, {{when}}',
  shift_changed: 'Turno modificado: {{site}}, {{when}}',
  shift_cancelled: 'Turno cancelado: {{site}}, {{when}}',
  shiftsAdvice: 'Abre Shiftlark para ver los detalles.',
};
