import type { application as english } from '../en/application';
import type { Translation } from '../translation';

export const application: Translation<typeof english> = {
  statuses: {
    incomplete: 'En trámite',
    pendingInterview: 'Entrevista pendiente',
    underReview: 'En revisión',
    approved: 'Aparece aprobada',
    denied: 'Aparece denegada',
    unknown: 'Estado incierto',
  },
  explanations: {
    incomplete:
      'La TLC muestra su solicitud como incompleta. Es normal hasta que se procesen todos los pasos.',
    pendingInterview: 'Los datos de la TLC indican que sigue una entrevista de aptitud.',
    underReview: 'Los datos indican que la TLC está revisando su solicitud.',
    approved: 'Los datos de la TLC indican que su licencia fue emitida.',
  },
  progress: '{{completeCount}} de {{totalCount}} pasos listos',
  daysLeft_one: 'Queda\u00a0{{count}}\u00a0día',
  daysLeft_other: 'Quedan\u00a0{{count}}\u00a0días',
  lastDay: 'Último día',
  interview: 'Entrevista el {{date}}',
  checklist: 'Sus pasos',
  requirements: {
    drugTest: 'Prueba de drogas',
    wavCourse: 'Curso de accesibilidad (WAV)',
    defensiveDriving: 'Curso de manejo defensivo',
    driverExam: 'Examen de la TLC',
    medicalForm: 'Formulario médico',
    fingerprints: 'Huellas y foto',
    dmvLicenseCopy: 'Copia de su licencia del DMV',
    otherItems: 'Otros requisitos (vea TLC UP)',
  },
  requirementStatuses: { needed: 'Falta', complete: 'Listo', unknown: 'Sin datos' },
  fields: {
    number: 'Número de solicitud',
    applicationDate: 'Presentada el',
    deadlineDate: 'Día 90 (estimado)',
    interviewDate: 'Entrevista de aptitud',
  },
  driverMode: {
    title: '¡Felicidades!',
    message: 'El modo conductor consulta su nueva licencia, su vehículo y sus multas.',
    action: 'Usar modo conductor',
  },
  periodLeft_one: 'Queda {{count}} de los 90 días de su solicitud.',
  periodLeft_other: 'Quedan {{count}} de los 90 días de su solicitud.',
  periodEnded: 'Su solicitud ya llegó al día 90. Comuníquese con la TLC para saber cómo va.',
};
