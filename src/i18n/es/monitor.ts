import type { monitor as english } from '../en/monitor';
import type { Translation } from '../translation';
import { application } from './application';
import { findings } from './findings';

export const monitor: Translation<typeof english> = {
  findings,
  application,
  kinds: { driver: 'Conductor', vehicle: 'Vehículo', tickets: 'Multas', application: 'Solicitud' },
  screenTitles: {
    driver: 'Licencia de la TLC',
    vehicle: 'Vehículo',
    tickets: 'Multas',
    application: 'Su solicitud',
  },
  licenses: { driver: 'Su licencia', vehicle: 'La licencia de su vehículo' },
  checkNow: 'Consultar',
  checkNowLabel: 'Consultar: {{kind}}',
  checkAll: 'Consultar todo',
  checking: 'Consultando…',
  cooldown: 'Intente de nuevo en {{seconds}} s',
  offline: 'No tiene conexión; se muestran los resultados guardados',
  offlineUnchecked: 'No tiene conexión. Conéctese a internet para consultar.',
  failures: {
    unavailable: 'Fuente pública no disponible, intente más tarde',
    tooManyTickets: 'Esta placa tiene demasiadas multas para mostrarlas aquí. Búsquela en CityPay.',
    notSaved: 'No se pudo guardar este resultado. Revise que su teléfono tenga espacio.',
  },
  missing: {
    driver: {
      title: 'Agregue su número de licencia para consultar',
      action: 'Agregar licencia',
      identifier: 'número de licencia de la TLC',
    },
    vehicle: {
      title: 'Agregue su placa para consultar',
      action: 'Agregar placa',
      identifier: 'placa',
    },
    tickets: {
      title: 'Agregue su placa para consultar',
      action: 'Agregar placa',
      identifier: 'placa',
    },
    application: {
      title: 'Agregue su número de solicitud para consultar',
      action: 'Agregar solicitud',
      identifier: 'número de solicitud',
    },
  },
  purposes: {
    driver: 'Vea si su licencia está en la lista activa de la TLC y cuándo vence.',
    vehicle: 'Vea la licencia de la TLC de su vehículo y su registro del DMV.',
    tickets: 'Vea las multas de estacionamiento y de cámara de su placa, y cuánto debe.',
    application: 'Vea cómo va su solicitud de la TLC y qué pasos faltan.',
  },
  identifiers: {
    license: 'Licencia {{number}}',
    plate: '{{plate}} ({{state}})',
    medallion: 'Medallón {{number}}',
    application: 'Solicitud {{number}}',
  },
  status: { clear: 'Sin novedad', unchecked: 'Aún sin consultar' },
  time: {
    today: 'hoy, {{time}}',
    yesterday: 'ayer, {{time}}',
    checked: 'Consulta: {{time}}',
    asOf: 'Consulta: {{time}}',
    sourceUpdated: 'Datos del {{date}}',
  },
  overview: {
    caption: 'Sus registros',
    issues_one: '{{count}} posible problema',
    issues_other: '{{count}} posibles problemas',
    setup: {
      title: 'Conozca su situación',
      message: 'Agregue sus números para consultar gratis su licencia, su vehículo y sus multas.',
      action: 'Agregar sus números',
    },
    unchecked: {
      title: 'Listo para consultar',
      message: 'Vea qué muestran hoy los registros públicos. Toma unos segundos.',
    },
    failed: {
      title: 'Consulta sin terminar',
      message:
        'No se pudieron leer algunos registros. Eso no significa que haya un problema con los suyos.',
    },
    partlyChecked: { title: 'Consulta parcial', message: 'Falta consultar: {{kinds}}.' },
    checking: 'Leyendo los registros públicos más recientes. Toma unos segundos.',
    missingIdentifier:
      'Sin novedad hasta ahora. Agregue su {{identifier}} para consultar el resto.',
    unconfirmed: 'Sin confirmar',
    stale: 'Consulte de nuevo',
    clear:
      'Su licencia y su vehículo están en las listas activas de la TLC, y no se encontraron multas pendientes.',
    candidateCaption: 'Su solicitud de la TLC',
  },
  summary: {
    listed: 'En la lista activa',
    expires: 'vence el {{date}}',
    expired: 'vencimiento: {{date}}',
    expiresToday: 'vence hoy',
    expiresSoon_one: 'vence mañana',
    expiresSoon_other: 'vence en {{count}} días',
    vehicle: '{{name}} {{modelYear}}',
  },
  locked: {
    title: 'Con Rooflight Pro',
    dailyChecks: {
      title: 'Consultas diarias automáticas',
      description: 'Sus registros se consultan cada mañana.',
    },
    alerts: {
      title: 'Alertas de multas y de estado',
      description: 'Reciba una notificación cuando algo cambie.',
    },
  },
  sections: {
    record: 'Registro público de la TLC',
    permit: 'Permiso de taxi verde',
    dmv: 'Registro del DMV',
    limits: 'Lo que los datos públicos no muestran',
    channels: 'Canales oficiales',
  },
  fields: {
    name: 'Nombre',
    licenseNumber: 'Número de licencia',
    status: 'Estado',
    expirationDate: 'Vencimiento',
    wavTraining: 'Curso de accesibilidad (WAV)',
    vehicleClass: 'Tipo',
    modelYear: 'Año del modelo',
    plate: 'Placa',
    vehicleLicense: 'Licencia del vehículo',
    medallion: 'Medallón',
    vin: 'VIN',
    base: 'Base',
    agent: 'Agente',
    wheelchairAccessible: 'Acceso para silla de ruedas',
    permitNumber: 'Número de permiso',
    make: 'Marca',
    dmvDataDate: 'Fecha de los datos',
  },
  values: { yes: 'Sí' },
  vehicleClasses: {
    blackCar: 'Black car',
    livery: 'Vehículo livery',
    luxury: 'Limusina de lujo',
    otherForHire: 'Vehículo de alquiler',
    yellowCab: 'Taxi amarillo',
    greenCab: 'Taxi verde',
  },
  licenseStatuses: {
    active: 'Activo',
    suspended: 'Suspendido',
    revoked: 'Revocado',
    inStorage: 'En depósito',
    pending: 'Pendiente',
    outOfBusiness: 'Fuera de operación',
    notListed: 'Fuera de la lista activa',
    inactive: 'Inactivo',
  },
  dmvStatuses: {
    ok: 'Sin novedad',
    issue: 'Posible problema',
    notFound: 'Sin registro en Nueva York',
    error: 'No se pudo consultar',
  },
  limits: {
    license:
      'Citaciones y puntos de la TLC, su licencia de conducir del DMV, el seguro y los peajes.',
    tickets:
      'Citaciones y puntos de la TLC, su licencia de conducir del DMV, el seguro y los peajes.\n\nLa ciudad agrega multas más o menos cada semana, así que puede faltar alguna reciente. Un vehículo alquilado o compartido también muestra multas de otros conductores.',
    application:
      'Los mensajes que le envía la TLC, el motivo de una decisión y los documentos que la TLC aún no ha procesado.',
  },
  disclaimers: {
    tlc: 'Los datos públicos pueden estar incompletos. Verifique con la TLC.',
    finance:
      'Los datos públicos pueden estar incompletos. Verifique con el Departamento de Finanzas.',
  },
  channels: {
    tlcPhone: 'Llamar a la TLC',
    tlcPortal: 'Portal TLC UP',
    newDrivers: 'Pasos para nuevos conductores',
    drugTestPhone: 'Pedir cita para la prueba de drogas',
    dmvPhone: 'Llamar al DMV',
    dmvSite: 'Sitio web del DMV',
    cityPay: 'Pagar en CityPay',
    dispute: 'Disputar una multa',
    judgment: 'Cómo pagar un fallo',
    cityPhone: 'Llamar al 311',
  },
  openCityPay: 'Abrir CityPay',
  editPlate: 'Cambiar de vehículo: {{plate}}',
  editNumbers: 'Revisar sus números',
  copyDetails: 'Copiar detalles',
  copied: 'Detalles copiados',
  copyFailed: 'No se pudieron copiar los detalles',
  reportProblem: 'Informar un problema',
};
