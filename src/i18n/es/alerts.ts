import type { alerts as english } from '../en/alerts';
import type { Translation } from '../translation';

export const alerts: Translation<typeof english> = {
  title: 'Alertas',
  buttonLabel_one: 'Alertas, {{count}} sin leer',
  buttonLabel_other: 'Alertas, {{count}} sin leer',
  unread: 'Sin leer',
  unreadCount_one: '{{count}} sin leer',
  unreadCount_other: '{{count}} sin leer',
  allRead: 'No hay alertas sin leer',
  markAllRead: 'Marcar como leídas',
  sections: { today: 'Hoy', lastWeek: 'Últimos 7 días', earlier: 'Anteriores' },
  offline: 'No tiene conexión. Las alertas nuevas aparecerán cuando se conecte.',
  downloadFailed: 'No se pudieron cargar las alertas nuevas, así que pueden faltar algunas.',
  disclaimer:
    'Una multa puede tardar una o dos semanas en aparecer. Los datos públicos pueden estar incompletos; verifique con los canales oficiales.',
  empty: {
    title: 'Aún no hay alertas',
    unconfirmedTitle: 'No hay alertas guardadas',
    message: 'Aquí verá las multas nuevas, los posibles problemas y los recordatorios de plazos.',
    setupTitle: 'Aún no hay nada que consultar',
    setupMessage: 'Agregue sus números y Rooflight consultará sus registros públicos cada mañana.',
  },
  locked: {
    title: 'Entérese cuando algo cambie',
    message:
      'Rooflight Pro consulta sus registros públicos cada mañana y le avisa de multas nuevas, posibles problemas y plazos.',
  },
  removedIdentifier: {
    label: 'Ya no está en su perfil',
    message: 'Esta alerta es de un número que ya no está en su perfil: {{identifier}}.',
  },
  ticket: {
    new: 'Multa nueva: {{violation}}',
    newWithAmount: 'Multa nueva: {{violation}}, {{amount}}',
    increased: 'Subió el monto: {{violation}}',
    decreased: 'Bajó el monto: {{violation}}',
    interestAdded: 'Se sumaron intereses: {{violation}}',
    amountPublished: 'Ya aparece el monto: {{violation}}',
    cleared: 'Ya no hay saldo: {{violation}}',
    issued: 'Emitida el {{date}}.',
    amountDue: 'La ciudad muestra un saldo de {{amount}}.',
    nothingDue: 'La ciudad no muestra saldo pendiente.',
    amountUnknown: 'El monto no está disponible.',
    amountChange: 'El saldo pasó de {{previousAmount}} a {{amount}}.',
  },
  statusIssue: {
    driver: 'Posible problema con su licencia',
    vehicle: 'Posible problema con su vehículo',
    tickets: 'Sus multas necesitan atención',
    application: 'Posible problema con su solicitud',
  },
  reminder: 'Recordatorio',
  autoCheck: {
    title: 'Se consulta a diario',
    lastRun: 'Última vez: {{time}}',
    firstRun: 'Empieza cerca de las 5:30 a.m.',
    updating: 'Actualizando…',
    notStarted: 'Consulta diaria sin iniciar',
    connecting: 'Conectando…',
    retrying: 'No se pudo conectar. Reintentando…',
    offline: 'Esperando conexión',
    overdue: 'Sin consulta diaria completa desde el {{date}}',
    unconfirmed: 'Consulta diaria sin confirmar desde el {{date}}',
  },
};
