import type { notifications as english } from '../en/notifications';
import type { Translation } from '../translation';

export const notifications: Translation<typeof english> = {
  channels: { alerts: 'Alertas de multas y de estado', reminders: 'Recordatorios de plazos' },
  reminderBody: 'Este plazo vence el {{date}}.',
  scheduleFailed:
    'No se pudieron actualizar sus recordatorios. Cierre y vuelva a abrir Rooflight para intentar de nuevo.',
  includedWithPro: 'Se incluye con Rooflight Pro',
  toggle: { title: 'Notificaciones', description: 'Recordatorios y alertas' },
  link: { title: 'Recordatorios', description: 'Días de aviso y horas de silencio' },
  off: {
    title: 'Las notificaciones están desactivadas',
    message: 'Actívelas para enterarse de sus plazos y alertas cuando Rooflight esté cerrado.',
    action: 'Activar notificaciones',
  },
  blocked: {
    title: 'Su teléfono bloquea las notificaciones',
    message:
      'Hasta que las permita, verá los recordatorios y las alertas solo dentro de Rooflight.',
    allow: 'Permitir notificaciones',
    openSettings: 'Abrir ajustes del teléfono',
    openFailed: 'Abra los ajustes de su teléfono, elija Rooflight y permita las notificaciones.',
  },
  offsets: {
    label: 'Con cuánta anticipación',
    sameDay: 'Ese día',
    days_one: '{{count}} día',
    days_other: '{{count}} días',
  },
  settings: {
    title: 'Recordatorios',
    lockedTitle: 'Reciba recordatorios',
    lockedMessage:
      'Rooflight Pro le avisa los días que usted elija. Guardar plazos siempre es gratis.',
    deliveryTime: 'Hora de los recordatorios',
    deliveryDefault: 'Cada día de aviso, según la hora de su teléfono.',
    deliveryMoved: 'Se movió al final de sus horas de silencio.',
    defaultsTitle: 'Días de aviso',
    defaultsHint: 'Los plazos nuevos empiezan con estos días. Puede cambiarlos en cada plazo.',
    defaultsEmpty: 'Si no elige ningún día, los plazos nuevos empiezan sin recordatorios.',
    quietTitle: 'Horas de silencio',
    quietToggle: 'Usar horas de silencio',
    quietDescription: 'Los recordatorios esperan a que usted despierte.',
    quietHourStart: 'Hora de inicio',
    quietHourEnd: 'Hora de fin',
    quietHint:
      'Las horas de silencio no detienen las alertas de multas y licencias, que suelen llegar entre las 5:30 y las 7 a.m. El modo No molestar de su teléfono puede silenciarlas.',
  },
};
