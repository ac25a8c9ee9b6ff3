import type { Translation } from '../../translation';

export const profile: Translation<'pt'>['profile'] = {
  roles: { operative: 'Operacional', supervisor: 'Chefe de equipa' },
  thisPhone: 'Este telemóvel',
  tracking: {
    off: 'Registo da localização desligado',
    recording: 'A gravar o seu percurso',
    while_using: 'O percurso pode ficar incompleto',
    not_recording: 'O percurso não está a ser gravado',
    onlyAtWork: 'Só funciona enquanto está em serviço.',
    lastFix: 'Última posição: {{when}}',
    noFix: 'Ainda sem posição',
    check: 'Ver permissões',
  },
  battery: {
    fine: 'A bateria está bem configurada',
    saver: 'Poupança de bateria ligada',
    saverAdvice: 'Pode interromper o percurso. Desligue-a enquanto trabalha.',
    optimised: 'Uso da bateria restrito',
    optimisedAdvice: 'Pode interromper o percurso. Deixe o Shiftlark sem restrições.',
  },
  settings: 'Definições',
  push: 'Notificações de avisos',
  pushHint: 'Turnos, mensagens e lembretes',
  followPhone: 'Igual ao telemóvel',
  appearance: { title: 'Aspeto', light: 'Claro', dark: 'Escuro' },
  language: 'Idioma',
  languageIs: 'Idioma: {{language}}',
  account: 'Conta',
  signOut: {
    action: 'Terminar sessão',
    question: 'Terminar sessão?',
    queue: 'Os itens por enviar ficam neste telemóvel e seguem quando voltar a iniciar sessão.',
    route: 'O percurso deixa de ser gravado.',
    clock: 'Terminar sessão não regista a sua saída.',
  },
};
