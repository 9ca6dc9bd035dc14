import type { common as english } from '../en/common';
import type { Translation } from '../translation';

export const common: Translation<typeof english> = {
  back: 'Atrás',
  cancel: 'Cancelar',
  close: 'Cerrar',
  continue: 'Continuar',
  delete: 'Eliminar',
  done: 'Listo',
  save: 'Guardar',
  retry: 'Intentar de nuevo',
  loading: 'Cargando',
  locked: 'Bloqueado',
  chooseDate: 'Elija una fecha',
  removeDate: 'Quitar la fecha',
  saveFailed:
    'No se pudo guardar el cambio. Revise que su teléfono tenga espacio e intente de nuevo.',
  linkFailed: 'Su teléfono no pudo abrir {{address}}',
  loadFailed: {
    title: 'No se pudo cargar',
    message: 'Su información guardada sigue en este teléfono.',
  },
  crash: {
    title: 'Algo salió mal',
    message:
      'Su información guardada sigue en este teléfono. Intente de nuevo, o cierre y vuelva a abrir Rooflight.',
  },
  discard: {
    title: '¿Descartar los cambios?',
    message: 'Lo que escribió no se ha guardado.',
    confirm: 'Descartar',
    cancel: 'Seguir editando',
  },
  unlock: { monitorPro: 'Ver Rooflight Pro', examUnlock: 'Ver la práctica completa' },
  tabs: { Monitor: 'Monitor', Deadlines: 'Plazos', Exam: 'Examen', Settings: 'Ajustes' },
};
