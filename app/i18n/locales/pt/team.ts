import type { Translation } from '../../translation';

export const team: Translation<'pt'>['team'] = {
  title: 'Estado da equipa',
  empty: 'Ainda sem pessoas na equipa',
  emptyAdvice: 'É o escritório que junta pessoas à sua equipa.',
  lastUpdate: 'Última atualização: {{when}}. Pode ter mudado entretanto.',
  workingSince: '{{site}}, desde {{time}}',
  dueAt: '{{site}}, previsto: {{time}}',
  nothingDue: 'Sem turno para breve',
  concerns: {
    late: 'Atraso',
    missed: 'Falta',
    automatic: 'Saída automática',
    unverified: 'Não verificado',
    presence_gap: 'Algum tempo sem aparecer no local',
  },
  message: 'Enviar mensagem',
  review: 'Turnos e fotos',
  noShifts: 'Ainda sem turnos',
  noShiftsAdvice: 'Os turnos de hoje e os anteriores aparecem aqui.',
  tasksDone: 'Tarefas feitas: {{done}} de {{total}}',
  taskDone: '{{title}}, feita',
  taskNotDone: '{{title}}, por fazer',
  noPhotos: 'Sem fotos de antes ou depois',
};
