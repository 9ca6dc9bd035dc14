import type { billing as english } from '../en/billing';
import type { Translation } from '../translation';

export const billing: Translation<typeof english> = {
  title: 'Planes',
  soldSeparately: 'Se vende por separado',
  freeFeatures: 'Las consultas manuales y los plazos guardados siguen siendo gratis.',
  terms: 'Términos',
  privacy: 'Privacidad',
  stores: { appStore: 'App Store', googlePlay: 'Google Play' },
  monitorPro: {
    name: 'Rooflight Pro',
    summary: 'Consultas diarias, alertas y recordatorios de plazos.',
    benefits: {
      dailyChecks: 'Consultas cada mañana',
      alerts: 'Alertas de multas y licencia',
      reminders: 'Recordatorios de sus plazos',
    },
    owned: 'Rooflight Pro está activo',
  },
  examUnlock: {
    name: 'Práctica completa',
    summary: 'Todas las preguntas, explicaciones y simulacros. Un solo pago.',
    benefits: {
      questions: '{{questionCount}} preguntas con explicaciones',
      mockExams: 'Simulacros de 80 preguntas con tiempo',
      weakTopics: 'Temas débiles y progreso',
    },
    owned: 'Ya tiene la práctica completa',
  },
  plans: {
    label: 'Plan',
    yearly: {
      name: 'Anual',
      period: 'al año',
      price: '{{price}} al año',
    },
    monthly: {
      name: 'Mensual',
      period: 'al mes',
      price: '{{price}} al mes',
    },
    saving: 'Ahorre {{percent}}%',
  },
  subscribe: 'Suscribirse por {{price}}',
  startTrial: {
    day_one: 'Probar {{count}} día gratis',
    day_other: 'Probar {{count}} días gratis',
    month_one: 'Probar {{count}} mes gratis',
    month_other: 'Probar {{count}} meses gratis',
  },
  renewalTerms: {
    regular: 'Se renueva automáticamente por {{price}} hasta que cancele.',
    trial: 'Después, {{price}}. Se renueva automáticamente hasta que cancele.',
  },
  cancellationTerms: {
    regular:
      'Para evitar el próximo cobro, cancele en {{store}} al menos 24 horas antes de la renovación.',
    trial: 'Para no pagar nada, cancele en {{store}} al menos 24 horas antes del fin de la prueba.',
  },
  unlock: 'Desbloquear por {{price}}',
  oneTimeTerms: 'Un solo pago. No es una suscripción.',
  status: {
    trialEnds: 'Su prueba gratis termina el {{date}}.',
    periodEnds: 'El período actual termina el {{date}}.',
    renewalUnconfirmed: 'El último período terminó el {{date}}. Aún no confirmamos la renovación.',
    billedBy: 'Se cobra a través de {{store}}.',
    paidOnce: 'Pagó una sola vez. No se renueva.',
  },
  manage: 'Administrar suscripción',
  manageDescription: 'Vea los cobros o cancele en {{store}}.',
  priceLoading: 'Cargando el precio…',
  priceUnavailable: 'El precio no está disponible por ahora.',
  offline: {
    title: 'No tiene conexión',
    message: 'Conéctese a internet para ver los precios. Lo que ya compró sigue funcionando.',
  },
  unavailable: {
    title: 'La tienda no está disponible',
    message: 'No pudimos obtener el precio de {{store}}. Intente de nuevo en un momento.',
  },
  pending: {
    title: 'Pago pendiente',
    message:
      'Se desbloquea cuando {{store}} confirme el pago. Vuelva a abrir Rooflight después de pagar.',
  },
  failed: {
    title: 'La compra no se completó',
    message:
      'Revise su forma de pago en {{store}} e intente de nuevo. Si le cobraron, toque Restaurar compras.',
  },
  rejected: {
    title: 'No pudimos confirmar su compra',
    message: 'No vuelva a comprar. Toque Restaurar compras o avísenos para revisarlo.',
    action: 'Reportar un problema',
  },
  restore: {
    action: 'Restaurar compras',
    restored: 'Sus compras se restauraron.',
    nothingFound:
      'No hay nada que restaurar. Si pagó con otra cuenta, inicie sesión con ella en {{store}}.',
    rejected:
      'No se pudo confirmar una compra. No vuelva a comprar: intente más tarde o reporte el problema desde Ajustes.',
    failed:
      'No se pudieron restaurar las compras. Revise su conexión con {{store}} e intente de nuevo.',
  },
  notificationOffer: {
    message:
      'Reciba una notificación cuando cambie una multa o su licencia, y antes de cada plazo.',
    accept: 'Activar recordatorios y alertas',
    decline: 'Ahora no',
  },
};
