import type { deadlines as english } from '../en/deadlines';
import type { Translation } from '../translation';

export const deadlines: Translation<typeof english> = {
  add: 'Agregar plazo',
  added: 'Plazo agregado para el {{date}}',
  undo: 'Deshacer',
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
      'Agregue las fechas que debe cumplir para seguir manejando. Una consulta en Monitor puede sugerirle algunas.',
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
      rule: 'Vence cada año, el mismo día y mes que su licencia de la TLC. Solo vale si la hace en los 90 días anteriores. Sin ella no puede trabajar.',
    },
    inspection: {
      name: 'Inspección',
      title: 'Inspección del vehículo',
      cycle: 'Cada 4 meses, o 6 si es taxi verde',
      rule: 'Se hace cada 4 meses, o 6 si es taxi verde. La TLC puede citarle antes. La fecha de la calcomanía estatal no es la fecha límite.',
    },
    insurance: {
      name: 'Seguro',
      title: 'Renovación del seguro',
      cycle: 'Por lo general, cada año',
      rule: 'Use la fecha en que termina su póliza. Después, el vehículo solo puede trabajar si la nueva cobertura empieza sin interrupción.',
    },
    course: {
      name: 'Curso',
      title: 'Curso obligatorio',
      cycle: 'Antes de cada renovación',
      rule: 'Antes de renovar, tome el curso de renovación de la TLC y vea su video sobre la trata sexual. El certificado de manejo defensivo vale por 3 años.',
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
    dismissed: 'Sugerencia descartada',
    lateRenewalDetail:
      'Vence el {{finalDate}}, y el plazo para renovar era el {{dueDate}}. Si aún no se ha pedido la renovación, pídala ya.',
    licenseRenewal: {
      question: '¿Agregar la renovación de su licencia?',
      title: 'Renovación de la licencia TLC',
      detail:
        'Vence el {{finalDate}}. Tome el curso de renovación y renuévela a más tardar el {{dueDate}}.',
    },
    vehicleRenewal: {
      question: '¿Agregar la renovación de la licencia del vehículo?',
      title: 'Renovación de la licencia del vehículo',
      detail: 'Vence el {{finalDate}}. Renuévela a más tardar el {{dueDate}}.',
    },
    medallionRenewal: {
      question: '¿Agregar la renovación del medallón?',
      title: 'Renovación del medallón',
      detail: 'Vence el {{finalDate}}. Su dueño debe renovarlo a más tardar el {{dueDate}}.',
    },
    permitRenewal: {
      question: '¿Agregar la renovación del permiso de taxi verde?',
      title: 'Renovación del permiso de taxi verde',
      detail: 'Vence el {{finalDate}}. Renuévelo a más tardar el {{dueDate}}.',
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
  },
  next: {
    title: 'Hecho. ¿Agregar el siguiente?',
    confirm: 'Agregar el siguiente',
    dismiss: 'Ahora no',
    edit: 'Editar',
    inspection:
      'La próxima inspección vence en 4 meses, el {{date}}. Si hizo esta antes de hoy, agregue el plazo y edite su fecha.',
    greenCabInspection:
      'La próxima inspección de un taxi verde vence en 6 meses, el {{date}}. Si hizo esta antes de hoy, agregue el plazo y edite su fecha.',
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
