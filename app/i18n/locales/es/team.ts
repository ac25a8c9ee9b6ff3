import type { Translation } from '../../translation';

export const team: Translation<'es'>['team'] = {
  title: 'Estado del equipo',
  empty: 'Aún no hay nadie en tu equipo',
  emptyAdvice: 'La oficina añade personas a tu equipo.',
  lastUpdate: 'Última actualización: {{when}}. Puede haber cambiado.',
  workingSince: '{{site}}, desde {{time}}',
  dueAt: '{{site}}, previsto: {{time}}',
  nothingDue: 'Sin turnos próximos',
  concerns: {
    late: 'Retraso',
    missed: 'Ausencia',
    automatic: 'Salida automática',
    unverified: 'Sin verificar',
    presence_gap: 'Un rato sin aparecer en el centro',
  },
  message: 'Enviar mensaje',
  review: 'Turnos y fotos',
  noShifts: 'Aún no hay turnos',
  noShiftsAdvice: 'Aquí verás los turnos de hoy y los anteriores.',
  tasksDone: 'Tareas hechas: {{done}} de {{total}}',
  taskDone: '{{title}}, hecha',
  taskNotDone: '{{title}}, sin hacer',
  noPhotos: 'Sin fotos de antes ni de después',
};
