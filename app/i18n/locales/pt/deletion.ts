import type { Translation } from '../../translation';

export const deletion: Translation<'pt'>['deletion'] = {
  action: 'Pedir eliminação de dados',
  question: 'Pedir para eliminar os seus dados?',
  erased: 'O seu nome, e-mail, percursos, localizações e mensagens são apagados.',
  kept: 'As horas e os documentos salariais ficam na empresa, com o seu número interno. As fotos do seu trabalho também.',
  when: 'A empresa trata disso depois de aprovar a sua última semana de trabalho.',
  afterwards: 'Depois já não pode iniciar sessão. Guarde primeiro os recibos de que precisa.',
  send: 'Enviar pedido',
  requested: 'Eliminação de dados',
  requestedOn: 'Pedida a {{date}}',
};
