import type { settings as english } from '../en/settings';
import type { Translation } from '../translation';

export const settings: Translation<typeof english> = {
  profile: {
    title: 'Su perfil',
    empty: 'Agregue sus números para consultar sus registros públicos.',
    add: 'Agregar sus números',
    tlcLicenseNumber: 'Licencia de la TLC',
    medallion: 'Medallón',
    plateNumber: 'Placa ({{state}})',
    vehicleLicenseNumber: 'Licencia del vehículo',
    applicationNumber: 'Solicitud',
  },
  sections: {
    preferences: 'Idioma y modo',
    notifications: 'Recordatorios y alertas',
    purchases: 'Compras',
    about: 'Ayuda e información',
  },
  mode: {
    introduction:
      'El modo decide qué consulta el Monitor y qué pestaña se abre primero. Cambiarlo no elimina nada.',
    unchecked: {
      driver:
        'En este modo no se consulta su solicitud ni recibe alertas sobre ella. Elija “Las dos cosas” para incluirla.',
      candidate:
        'En este modo no se consultan su licencia, su vehículo ni sus multas, ni recibe sus alertas. Elija “Las dos cosas” para incluirlos.',
    },
  },
  lapse: {
    title: 'Rooflight Pro terminó',
    message: 'Ya no hay consultas diarias, alertas ni recordatorios. Sus plazos siguen guardados.',
    renew: 'Renovar Pro',
    dismiss: 'Entendido',
  },
  supportDescription: 'Vea respuestas o reporte un problema',
  version: 'Rooflight {{version}}',
  independence:
    'Independiente de la TLC, de otras agencias y de las empresas de viajes por aplicación.',
  deletion: {
    title: 'Eliminar todos mis datos',
    description: 'De este teléfono y de nuestro servidor',
    question: '¿Eliminar sus datos?',
    message:
      'Se borran su perfil, resultados, alertas, plazos, recordatorios y progreso del examen, y lo que nuestro servidor guarda de este teléfono. No se puede deshacer.',
    offline: 'Lo del servidor se borrará cuando abra Rooflight con conexión.',
    subscription: 'Esto no cancela Pro: hágalo en {{store}}. Usted conserva sus compras.',
    confirm: 'Sí, eliminar todo',
    running: { title: 'Eliminando sus datos', message: 'Solo toma un momento.' },
    failed: {
      title: 'Faltan datos por eliminar',
      message:
        'Revise que su teléfono tenga espacio e intente de nuevo. Si sigue fallando, desinstale Rooflight para quitar el resto de este teléfono.',
    },
    done: 'Sus datos se eliminaron de este teléfono.',
  },
};
