import type { deadlines as english } from '../en/deadlines';
import type { Translation } from '../translation';

export const deadlines: Translation<typeof english> = {
  add: 'Agregar plazo',
  added: 'Se agregó “{{title}}” para el {{date}}',
  sections: {
    overdue: 'Vencidos',
    dueSoon: 'Próximos 14 días',
    later: 'Más adelante',
    completed: 'Completados',
  },
  countdown: {
    daysLate_one: '{{count}} día de atraso',
    daysLate_other: '{{count}} días de atraso',
    today: 'Vence hoy',
    days_one: 'Mañana',
    days_other: 'En {{count}} días',
    months: 'En {{count}} meses',
  },
  completedOn: 'Hecho el {{date}}',
  verify: 'Las reglas y las fechas pueden cambiar. Verifique las suyas con la TLC.',
  empty: {
    title: 'Aún no tiene plazos',
    message:
      'Agregue las fechas que necesita cumplir para seguir manejando. Se guardan en este teléfono.',
    typesTitle: 'Empiece con uno',
  },
  types: {
    renewal: {
      name: 'Renovación',
      title: 'Renovación de licencia',
      cycle: '30 días antes de que venza',
      rule: 'Solicítela al menos 30 días antes de que venza su licencia de conductor o de vehículo. No puede trabajar con una licencia vencida.',
    },
    drugTest: {
      // The line break keeps this option as narrow as the other five.
      name: 'Prueba\nde drogas',
      title: 'Prueba de drogas',
      cycle: 'Cada año',
      rule: 'Se hace cada año, en los 90 días antes del mes y día en que vence su licencia de la TLC. Si no la hace, le suspenden la licencia.',
    },
    inspection: {
      name: 'Inspección',
      title: 'Inspección del vehículo',
      cycle: 'Cada 4 meses, o 6 si es taxi verde',
      rule: 'Se hace cada 4 meses, o cada 6 si es un taxi verde. La fecha de la calcomanía estatal no es la fecha límite de la TLC.',
    },
    insurance: {
      name: 'Seguro',
      title: 'Renovación del seguro',
      cycle: 'Por lo general, cada año',
      rule: 'Use la fecha en que termina su póliza. Para ese día, la TLC necesita prueba de la nueva cobertura, sin interrupción.',
    },
    course: {
      name: 'Curso',
      title: 'Curso obligatorio',
      cycle: 'Antes de cada renovación',
      rule: 'Para renovar, necesita el curso de renovación de la TLC y un certificado de manejo defensivo de los últimos 3 años.',
    },
    other: {
      name: 'Otro',
      rule: 'Cualquier otra fecha, como su registro del DMV o una audiencia.',
    },
  },
  suggestion: {
    source_one: 'Del registro público',
    source_other: 'Del registro público · 1 de {{count}}',
    add: 'Agregar',
    addLabel: 'Agregar {{title}}',
    dismiss: 'No, gracias',
    renewalDetail: 'Vence el {{finalDate}}. Solicite la renovación a más tardar el {{dueDate}}.',
    licenseRenewal: {
      question: '¿Agregar la renovación de su licencia?',
      title: 'Renovación de la licencia TLC',
    },
    vehicleRenewal: {
      question: '¿Agregar la renovación de la licencia del vehículo?',
      title: 'Renovación de la licencia del vehículo',
    },
    permitRenewal: {
      question: '¿Agregar la renovación del permiso de taxi verde?',
      title: 'Renovación del permiso de taxi verde',
    },
    drugTest: {
      question: '¿Agregar su prueba de drogas anual?',
      title: 'Prueba de drogas anual',
      detail: 'Hágala entre el {{windowStart}} y el {{dueDate}}. Confirme la fecha en TLC UP.',
    },
    application: {
      question: '¿Agregar el último día de su solicitud?',
      title: 'Completar la solicitud de la TLC',
      detail: 'Debe cumplir todos los requisitos para el día 90, el {{dueDate}}.',
    },
  },
  completion: {
    complete: 'Ya lo hice',
    reopen: 'Reabrir',
    checkboxLabel: 'Hecho: {{title}}',
    completed: 'Marcado como hecho',
    reopened: 'Marcado como pendiente',
    undo: 'Deshacer',
  },
  next: {
    title: 'Hecho. ¿Agregar el siguiente?',
    confirm: 'Agregar el siguiente',
    dismiss: 'Ahora no',
    inspection:
      'La próxima inspección vence el {{date}}, en 4 meses a partir de hoy. Si hizo esta antes, ajuste la fecha.',
    greenCabInspection:
      'La próxima inspección de un taxi verde vence el {{date}}, en 6 meses a partir de hoy. Si hizo esta antes, ajuste la fecha.',
    drugTest: 'Su próxima prueba de drogas vence el {{date}}, un año después de esta fecha límite.',
    insurance: 'Una póliza de un año termina el {{date}}. Revise la fecha en su nueva póliza.',
  },
  deletion: {
    action: 'Eliminar plazo',
    title: '¿Eliminar este plazo?',
    message: 'Se eliminará “{{title}}” con sus recordatorios. No se puede deshacer.',
    deleted: 'Plazo eliminado',
  },
  missing: {
    title: 'Este plazo se eliminó',
    message: 'Ya no está en su lista y no enviará más recordatorios.',
    action: 'Ver sus plazos',
  },
  form: {
    addTitle: 'Nuevo plazo',
    editTitle: 'Plazo',
    type: 'Tipo',
    title: 'Título',
    titlePlaceholder: '¿Qué vence?',
    titleRequired: 'Escriba un título.',
    titleTooLong: 'Acorte el título a {{maxLength}} caracteres. Tiene {{length}}.',
    dueDate: 'Fecha límite',
    dueDateRequired: 'Elija una fecha límite.',
    dueDatePast: 'Esta fecha ya pasó, así que el plazo aparece como vencido.',
    notes: 'Notas (opcional)',
    notesPlaceholder: 'Dirección, qué llevar…',
    notesTooLong: 'Acorte las notas a {{maxLength}} caracteres. Tienen {{length}}.',
    remind: 'Recordarme',
    remindOff: 'Sin recordatorios para este plazo',
    remindOn: 'Una notificación antes de la fecha límite',
    nextReminder: 'Próximo: {{time}}',
    remindersPassed: 'Las fechas de estos recordatorios ya pasaron.',
    offsetsRequired: 'Elija al menos un día de aviso o desactive “Recordarme”.',
    saved: 'Plazo guardado',
  },
};
