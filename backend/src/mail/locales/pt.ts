import type { MailWords } from './en';

export const pt: MailWords = {
  greeting: 'Olá, {{name}}.',
  codeSubject: '{{code}} é o seu código de acesso ao Shiftlark',
  codeIntro: 'Escreva este código para iniciar sessão em {{company}}:',
  codeAdvice:
    'Só pode ser usado uma vez e é válido por {{minutes}} minutos. Não o dê a ninguém. Se não o pediu, pode ignorar este e-mail.',
  invitationSubject: 'Convite de {{company}} para o Shiftlark',
  invitationIntro:
    '{{company}} usa a aplicação Shiftlark para os seus turnos, horas e recibos de vencimento.',
  invitationSteps:
    '1. Instale o Shiftlark no seu telemóvel.\n2. Escreva o código da empresa {{companyCode}}.\n3. Escreva o seu endereço de e-mail, {{email}}.',
  invitationAdvice: 'Em seguida, enviamos-lhe um código de acesso por e-mail. Não precisa de palavra-passe.',
  shiftsSubject: '{{company}}: os seus turnos foram alterados',
  shiftsIntro:
    'O seu horário das próximas 48 horas mudou e a aplicação no seu telemóvel ainda não recebeu a alteração.',
  shift_new: 'Novo turno: {{site}}, {{when}}',
  shift_changed: 'Turno alterado: {{site}}, {{when}}',
  shift_cancelled: 'Turno cancelado: {{site}}, {{when}}',
  shiftsAdvice: 'Abra o Shiftlark para ver os detalhes.',
};
