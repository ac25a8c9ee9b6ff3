import type { Translation } from '../../translation';

export const permissions: Translation<'pt'>['permissions'] = {
  title: 'Permissões',
  allowed: 'Permitido',
  off: 'Desligado',
  approximate: 'Aproximada',
  tapToAllow: 'Toque para permitir',
  turnOn: 'Ativar',
  location: {
    name: 'Localização',
    title: 'Partilhe a localização no trabalho',
    what: 'O Shiftlark confirma que está no local e grava o seu percurso.',
    who: 'Além de si, só o escritório da empresa vê onde esteve.',
    when: 'Funciona da entrada até à saída, mesmo com a aplicação fechada.',
  },
  background: {
    name: 'Localização em segundo plano',
    title: 'Gravar com o ecrã desligado',
    what: 'A seguir, permita sempre a localização, para o percurso ser gravado com a aplicação fechada.',
    who: 'Além de si, só o escritório da empresa vê onde esteve.',
    when: 'Termina sempre que regista a saída.',
  },
  camera: {
    name: 'Câmara',
    title: 'Tire fotos do seu trabalho',
    what: 'As fotos mostram o local antes e depois, e os problemas que reportar.',
    who: 'As fotos do turno são vistas pelos colegas do turno, pela chefia e pelo escritório.',
    when: 'A câmara só abre quando quiser.',
  },
  notifications: {
    name: 'Notificações',
    title: 'Saiba das alterações',
    what: 'Receba novos turnos, alterações, mensagens e lembretes.',
    who: 'Veja quando ainda está em serviço.',
    when: 'Pode desligar os avisos no Perfil.',
  },
  notificationsOff: 'As notificações estão desligadas. Pode não dar por uma alteração de turno.',
  blocked: {
    denied: {
      title: 'A entrada precisa da sua localização',
      text: 'O Shiftlark usa-a para mostrar que está no local. Permita a localização nas Definições e volte aqui.',
    },
    approximate: {
      title: 'É precisa a localização exata',
      text: 'A localização aproximada não mostra que está no local. Ative a localização exata nas Definições.',
    },
    switched_off: {
      title: 'A localização está desligada',
      text: 'O Shiftlark usa-a para mostrar que está no local. Ligue a localização nas Definições e volte aqui.',
    },
    route_warning: {
      title: 'O percurso pode ficar incompleto',
      text: 'Pode registar a entrada na mesma. Para gravar todo o percurso, permita sempre a localização nas Definições.',
    },
  },
};
