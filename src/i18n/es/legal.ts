import type { legal as english } from '../en/legal';
import type { Translation } from '../translation';

export const legal: Translation<typeof english> = {
  disclaimer: {
    title: 'Avisos legales',
    summary:
      'Rooflight muestra datos públicos, que pueden estar atrasados o incompletos. Verifique con la agencia oficial antes de actuar.',
    sections: {
      independence: {
        title: 'Una app independiente',
        body: 'Rooflight no representa a ningún gobierno. No tiene afiliación ni respaldo de la Comisión de Taxis y Limusinas de Nueva York (TLC), del Departamento de Finanzas, del DMV ni de ninguna empresa de viajes por aplicación.',
      },
      results: {
        title: 'Ningún resultado es oficial',
        body: 'Un resultado no prueba que usted puede manejar ni que no debe nada. La TLC actualiza sus listas casi a diario, la ciudad agrega multas más o menos cada semana y los datos del DMV pueden tener más de un mes.',
      },
      coverage: {
        title: 'Lo que no es público',
        body: 'Rooflight no puede ver las citaciones y los puntos de la TLC, su licencia de conducir del DMV, el seguro ni los peajes. Nunca entra a un portal privado.',
      },
      estimates: {
        title: 'Las fechas son estimadas',
        body: 'Los recargos por atraso, las fechas de fallo judicial y los plazos sugeridos se calculan con las reglas publicadas. La fecha que vale es la de su aviso oficial. Nada de esto es asesoría legal.',
      },
      exam: {
        title: 'La práctica no es el examen',
        body: 'Las preguntas no son las del examen oficial, y un buen puntaje aquí no garantiza que lo apruebe.',
      },
    },
  },
  dataSources: {
    title: 'Fuentes de datos',
    summary:
      'Los resultados vienen de estos datos oficiales. Rooflight los selecciona y los explica con otras palabras. Las agencias no respaldan a Rooflight ni garantizan lo que muestra.',
    publishers: {
      tlc: {
        title: 'Comisión de Taxis y Limusinas (TLC)',
        body: 'Se publican en NYC Open Data (data.cityofnewyork.us) y se actualizan casi a diario.',
      },
      finance: {
        title: 'Departamento de Finanzas de la ciudad',
        body: 'Se publican en NYC Open Data. Las multas nuevas se agregan más o menos cada semana, y los pagos casi todos los días.',
      },
      dmv: {
        title: 'DMV del estado de Nueva York',
        body: 'Se publican en Open NY (data.ny.gov) y se actualizan más o menos cada mes.',
      },
    },
    datasets: {
      forHireDrivers: 'Conductores activos de vehículos de alquiler',
      medallionDrivers: 'Conductores activos de taxis amarillos',
      forHireVehicles: 'Vehículos de alquiler activos',
      authorizedMedallions: 'Medallones autorizados',
      inactiveMedallions: 'Medallones inactivos',
      greenCabPermits: 'Permisos de taxis verdes',
      applications: 'Solicitudes nuevas',
      historicalApplications: 'Solicitudes anteriores',
      tickets: 'Multas de estacionamiento y de cámaras',
      registrations: 'Registros de vehículos',
    },
    sections: {
      exam: {
        title: 'Preguntas del examen',
        body: 'Las preguntas de práctica y sus versiones en español se escribieron con inteligencia artificial a partir de las reglas y guías de la TLC, las leyes de la ciudad y del estado y otras fuentes públicas. Cada una indica su fuente. Las reglas cambian, así que avísenos si ve un error.',
      },
    },
  },
  privacy: {
    title: 'Privacidad',
    summary:
      'Rooflight no tiene cuentas, anuncios ni rastreo, y no vende sus datos. Nuestro servidor guarda los números de su perfil solo para Rooflight Pro.',
    sections: {
      device: {
        title: 'En su teléfono',
        body: 'Su perfil, resultados, alertas, plazos, ajustes y progreso del examen se guardan en su teléfono, y su copia de seguridad puede incluirlos. Sus plazos y su progreso del examen nunca se nos envían.',
      },
      checks: {
        title: 'Cuando hace una consulta',
        body: 'El número va a nuestro servidor, que lo busca en el sitio de datos abiertos de la ciudad. La consulta de un vehículo también busca su VIN en el sitio del estado. Sin Pro, nuestro servidor no guarda el número ni el resultado.',
      },
      deviceId: {
        title: 'Un código para su teléfono',
        body: 'Nuestro servidor conoce su teléfono por un código al azar y por los días de su primer y último uso. Los elimina tras 180 días sin uso, salvo que usted tenga una compra activa. Conserva su dirección IP hasta una hora para limitar el abuso. Sus registros de actividad no tienen placas, números de licencia ni direcciones IP.',
      },
      monitoring: {
        title: 'Con Rooflight Pro',
        body: 'Para consultar por usted cada día, nuestro servidor guarda sus números, sus últimos resultados, sus alertas, su idioma y, si activó las notificaciones, la dirección de notificaciones de su teléfono. Los resultados pueden incluir su nombre y la inicial de su apellido, el VIN de su vehículo y sus multas.\n\nCada alerta se elimina a los 180 días, y todo esto 30 días después de que la tienda confirme que su suscripción terminó.\n\nLas alertas pasan por Apple o Google. Pueden mencionar el monto de una multa o un posible problema, pero nunca una placa ni un número de licencia.',
      },
      purchases: {
        title: 'Compras',
        body: 'Apple o Google hace el cobro, así que nunca vemos su tarjeta. Nuestro servidor confirma la compra con la tienda y guarda su referencia, su tipo y sus fechas hasta 90 días después de que la tienda confirme que terminó. La práctica completa solo termina con un reembolso.',
      },
      support: {
        title: 'Cuando reporta un problema',
        body: 'Su mensaje se envía por correo a nuestro buzón de soporte, con su correo electrónico y el archivo de detalles si usted los agrega. Después, nuestro servidor elimina su copia. El archivo de detalles de un resultado contiene ese resultado, con sus nombres y números. Para que eliminemos también el correo, escríbanos desde Ayuda y soporte en Ajustes.',
      },
      excludedData: {
        title: 'Lo que nunca le pedimos',
        body: 'Su número de Seguro Social o de contribuyente, contraseñas de la TLC o del DMV, datos bancarios, historial de manejo, documentos de identidad ni ubicación.',
      },
      deletion: {
        title: 'Cómo eliminar sus datos',
        body: 'Puede retirar su consentimiento cuando quiera con “Eliminar todos mis datos” en Ajustes. Sus datos de Rooflight se borran de inmediato de su teléfono, y de nuestro servidor en cuanto la app esté abierta con conexión. Desinstalar la app no borra los datos del servidor, y ninguna de las dos cosas cancela una suscripción.',
      },
    },
  },
  terms: {
    title: 'Términos de uso',
    summary:
      'Use Rooflight para sus propios registros y verifique lo importante con la agencia oficial.',
    sections: {
      permittedUse: {
        title: 'Solo sus propios registros',
        body: 'Consulte solo su propia licencia y solicitud, y un vehículo que sea suyo o que usted maneje. No use Rooflight para vigilar a otras personas, enviar consultas automatizadas ni copiar sus preguntas. Podemos limitar el uso que dañe el servicio.',
      },
      warranty: {
        title: 'Sin garantía',
        body: 'Rooflight se ofrece tal como está. Los datos públicos pueden tener errores o no estar disponibles, y una alerta o un recordatorio puede llegar tarde o no llegar. Usted sigue siendo responsable de sus licencias, multas y plazos. Hasta donde la ley lo permita, no respondemos por multas, ingresos perdidos ni otras pérdidas por confiar en la app.',
      },
      subscription: {
        title: 'Rooflight Pro',
        body: 'Pro es una suscripción mensual o anual que se cobra a su cuenta del App Store o de Google Play, al precio que ve antes de comprar. Se renueva automáticamente, y la prueba gratis pasa a ser de pago, salvo que cancele en la tienda al menos 24 horas antes de que termine el período. Cuando Pro termina, se detienen las consultas diarias, las alertas y los recordatorios, y sus plazos se conservan.',
      },
      examUnlock: {
        title: 'Práctica completa',
        body: 'La práctica completa es una compra única, aparte de Pro. Es material de estudio: no reemplaza el curso obligatorio ni el examen oficial.',
      },
      refunds: {
        title: 'Reembolsos y otro teléfono',
        body: 'Apple y Google manejan los reembolsos según sus propios términos, que también se aplican a sus compras. En un teléfono nuevo con la misma cuenta de la tienda, use Restaurar compras en Ajustes.',
      },
      contact: {
        title: 'Contacto',
        body: 'Si tiene preguntas sobre estos términos o su privacidad, escríbanos desde Ayuda y soporte en Ajustes.',
      },
    },
  },
};
