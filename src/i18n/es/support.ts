import type { support as english } from '../en/support';
import type { Translation } from '../translation';

export const support: Translation<typeof english> = {
  reportTitle: 'Reportar un error',
  helpTitle: 'Ayuda y soporte',
  commonQuestionsTitle: 'Preguntas frecuentes',
  commonQuestions: {
    recordNotFound: {
      question: '¿Por qué no aparece mi licencia?',
      answer:
        'Primero revise el número en su perfil. Una licencia nueva puede tardar unos días en aparecer. La TLC también deja fuera de su lista las licencias suspendidas y vencidas, así que verifique con la TLC antes de manejar.',
    },
    ticketDelay: {
      question: '¿Por qué falta una multa o un pago?',
      answer:
        'La ciudad agrega las multas nuevas más o menos cada semana, y un pago puede tardar varios días en verse. Una multa se debe aunque todavía no aparezca.',
    },
    cancellation: {
      question: '¿Cómo cancelo Rooflight Pro?',
      answer:
        'En Ajustes, toque Administrar suscripción y cancele en la tienda. Eliminar la app o sus datos no la cancela. Los reembolsos también se piden en la tienda.',
    },
    restoration: {
      question: '¿Cómo recupero mis compras?',
      answer:
        'En Ajustes, toque Restaurar compras, con la misma cuenta de la tienda con la que compró. Las compras no pasan de iPhone a Android ni al revés.',
    },
  },
  topics: {
    general: {
      title: 'Escríbanos',
      introduction:
        'Podemos ayudarle con la app, pero no podemos cambiar un registro de la TLC, la ciudad o el DMV.',
      draft: 'Todavía no ha enviado este mensaje.',
    },
    question: {
      title: '¿Un error en una pregunta?',
      introduction:
        'Díganos qué parece estar mal. El archivo de detalles nos dice cuál es la pregunta.',
      draft: 'Este es su reporte sin enviar sobre una pregunta que vio antes.',
    },
    checkResult: {
      title: '¿Un resultado parece incorrecto?',
      introduction:
        'Díganos qué esperaba. Podemos corregir la app, pero solo la agencia puede cambiar su registro.',
      draft: 'Este es su reporte sin enviar sobre un resultado que vio antes.',
    },
  },
  discardDraft: 'Descartar borrador',
  message: {
    label: 'Su mensaje',
    empty: 'Cuéntenos qué pasó.',
    tooLong: 'Acorte su mensaje a {{maxLength}} caracteres. Tiene {{length}}.',
  },
  warning:
    'No incluya documentos personales, su número de Seguro Social, contraseñas ni datos bancarios.',
  replyAddress: {
    label: 'Su correo electrónico (opcional)',
    hint: 'Agréguelo si quiere una respuesta. No lo usamos para nada más.',
    invalid: 'Escriba un correo como nombre@example.com, o déjelo vacío.',
  },
  details: {
    toggle: 'Adjuntar un archivo de detalles',
    description: 'Puede leerlo aquí antes de enviarlo.',
    version: 'Versión de la app: {{version}}',
    system: 'Sistema: {{system}}',
    language: 'Idioma: español',
    mode: 'Modo: {{mode}}',
    monitorPro: 'Rooflight Pro: {{answer}}',
    examUnlock: 'Práctica completa: {{answer}}',
    yes: 'sí',
    no: 'no',
  },
  send: 'Enviar reporte',
  errors: {
    offline: 'No tiene conexión. Su borrador queda aquí hasta que pueda enviarlo.',
    rateLimited: 'Demasiados reportes por ahora. Su borrador está guardado; intente en una hora.',
    invalidRequest: 'No se envió su reporte. Revise su correo electrónico e intente de nuevo.',
    failed: 'No se envió su reporte. Su borrador está guardado; intente más tarde.',
  },
  sent: 'Reporte enviado. Gracias.',
};
