import type { findings as english } from '../en/findings';
import type { Translation } from '../translation';

export const findings: Translation<typeof english> = {
  noLongerListed: {
    label: 'Ya no aparece',
    summary: '{{license}} ya no aparece en la lista activa de la TLC.',
    advice:
      'La TLC no incluye licencias suspendidas ni vencidas en esta lista. Verifique con la TLC antes de manejar.',
  },
  notActive: {
    label: 'Puede estar inactiva',
    summary: '{{license}} no aparece como activa.',
    advice: 'Verifique con la TLC o con el dueño del vehículo antes de manejar.',
  },
  expired: {
    label: 'Puede estar vencida',
    summary: '{{license}} aparece como vencida.',
    advice:
      'Es posible que una renovación reciente aún no aparezca. Verifique con la TLC antes de manejar.',
  },
  dmvRevoked: {
    label: 'Posible problema',
    summary: 'El registro de su vehículo podría estar revocado.',
    advice:
      'El DMV publica sus datos más o menos una vez al mes. Verifique con el DMV antes de manejar.',
  },
  dmvSuspended: {
    label: 'Posible problema',
    summary: 'El registro de su vehículo podría estar suspendido.',
    advice:
      'Una suspensión que se levantó hace poco puede seguir apareciendo. Verifique con el DMV antes de manejar.',
  },
  dmvExpired: {
    label: 'Posible problema',
    summary: 'El registro de su vehículo podría estar vencido.',
    advice:
      'Es posible que una renovación reciente aún no aparezca. Verifique con el DMV antes de manejar.',
  },
  dmvScofflaw: {
    label: 'Posible problema',
    summary: 'Su registro podría estar marcado por multas sin pagar.',
    advice: 'Esto puede impedir la renovación. Verifique con el DMV.',
  },
  permitNotActive: {
    label: 'Posible problema',
    summary: 'Su permiso de taxi verde no aparece como activo.',
    advice:
      'Un taxi verde necesita el permiso y la licencia del vehículo. Verifique con la TLC antes de manejar.',
  },
  permitExpired: {
    label: 'Posible problema',
    summary: 'Su permiso de taxi verde aparece como vencido.',
    advice:
      'Es posible que una renovación reciente aún no aparezca. Verifique con la TLC antes de manejar.',
  },
  bootRisk: {
    label: 'Riesgo de grúa',
    summary: 'Podrían inmovilizar o remolcar su vehículo.',
    advice:
      'Hay más de $350 con fallo judicial. Lea las instrucciones de la ciudad antes de pagar en línea: pueden inmovilizar el vehículo antes de procesar el pago.',
  },
  registrationRisk: {
    label: 'Registro en riesgo',
    summary: 'Las multas con fallo judicial podrían bloquear su registro.',
    advice: 'Con tres fallos sin pagar en 18 meses, el DMV puede negarse a renovarlo.',
  },
  applicationDenied: {
    label: 'Aparece denegada',
    summary: 'Su solicitud aparece como denegada.',
    advice: 'Los datos públicos no indican el motivo. Pregunte a la TLC por qué y qué puede hacer.',
  },
  expiryPassed: {
    label: 'Puede estar vencida',
    summary: '{{license}} pudo haber vencido desde la última consulta.',
    advice:
      'La fecha de vencimiento guardada ya pasó. Consulte de nuevo para ver si aparece una renovación.',
  },
  permitExpiryPassed: {
    label: 'Puede estar vencido',
    summary: 'Su permiso de taxi verde pudo haber vencido desde la última consulta.',
    advice:
      'La fecha de vencimiento guardada ya pasó. Consulte de nuevo para ver si aparece una renovación.',
  },
  applicationOverdue: {
    label: 'Pasó el día 90',
    summary: 'Parece que terminaron los 90 días de su solicitud.',
    advice: 'Comuníquese con la TLC para saber cómo va y qué debe hacer.',
  },
  balanceDue: {
    label: 'Saldo pendiente',
    summary: 'La ciudad muestra multas sin pagar.',
    advice: 'Pague o dispute cada multa en un plazo de 30 días para evitar recargos.',
  },
  totalIncomplete: {
    label: 'Total incompleto',
    summary: 'Es posible que deba más que el total indicado.',
    advice:
      'Los datos de la ciudad no tienen un monto legible para al menos una multa. Búsquela en CityPay.',
  },
  identifierMismatch: {
    label: 'No coinciden',
    summary: 'Su placa y la licencia del vehículo no coinciden.',
    advice:
      'Este resultado podría ser de otro vehículo. Si cambió de vehículo, actualice los dos números.',
  },
  applicationStatusUnknown: {
    label: 'Estado incierto',
    summary: 'El estado de su solicitud no está claro.',
    advice: 'Rooflight no reconoce el estado que publicó la TLC. Verifique con la TLC.',
  },
  licenseNotFound: {
    label: 'Sin registro',
    summary: '{{license}} no se encontró en la lista activa de la TLC.',
    advice:
      'No se encontró ningún registro público; puede ser normal si la licencia es nueva. Las licencias suspendidas y vencidas tampoco aparecen: si ya tiene licencia, verifique con la TLC antes de manejar.',
  },
  medallionNotFound: {
    label: 'Sin registro',
    summary: 'No se encontró la placa de su medallón.',
    advice:
      'Las multas se registran por placa, así que no se pudieron consultar. Escriba la placa del taxi.',
  },
  applicationNotFound: {
    label: 'Sin registro',
    summary: 'Su solicitud no se encontró en los datos públicos de la TLC.',
    advice:
      'No se encontró ningún registro público; puede ser normal si la solicitud es nueva. Compare el número con el que le dio la TLC.',
  },
  applicationNotNumeric: {
    label: 'Sin registro',
    summary: 'No se pudo buscar su número de solicitud.',
    advice:
      'Los números de solicitud de la TLC solo tienen dígitos. Compare el suyo con el que le dio la TLC.',
  },
  plateUnconfirmed: {
    label: 'Revise la placa',
    summary: 'Revise que su placa y su estado sean correctos.',
    advice:
      'Esta placa no tiene historial de multas ni aparece en las listas de la TLC. Podría estar mal escrita.',
  },
  stale: {
    label: 'Sin actualizar',
    summary: 'La última consulta fue hace más de un día.',
    advice:
      'Los registros públicos cambian todos los días. Consulte de nuevo para ver un resultado actual.',
  },
  registrationExpiryPassed: {
    label: 'Verifique el registro',
    summary: 'Ya pasó la última fecha de vencimiento conocida del registro.',
    advice:
      'El DMV publica sus datos más o menos una vez al mes, y es posible que la renovación aún no aparezca. Revise la fecha en su registro.',
  },
  dmvUnavailable: {
    label: 'Consulta parcial',
    summary: 'Los datos del DMV no estaban disponibles en la última consulta.',
    advice:
      'Solo se consultó el registro de la TLC. Cualquier aviso del DMV es de una consulta anterior.',
  },
  lastKnownPlate: {
    label: 'Última placa conocida',
    summary: 'Se consultaron las multas de la última placa conocida del medallón.',
    advice: 'La TLC ya no indica su placa. Si el taxi tiene una placa nueva, escríbala.',
  },
};
