import type { onboarding as english } from '../en/onboarding';
import type { Translation } from '../translation';

export const onboarding: Translation<typeof english> = {
  tagline: 'Empiece su turno bien informado.',
  disclaimer: {
    title: 'Antes de empezar',
    independence: {
      title: 'Rooflight es independiente',
      body: 'No es parte de la TLC, del DMV, de otra agencia ni de ninguna empresa de viajes.',
    },
    verification: {
      title: 'Los resultados pueden estar incompletos',
      body: 'Vienen de datos públicos. Verifique siempre con la agencia oficial.',
    },
    ownRecords: {
      title: 'Para sus propios registros',
      body: 'Consulte su licencia, su solicitud y el vehículo que maneja.',
    },
    confirmation:
      'Al aceptar, estoy de acuerdo con los términos y confirmo que consultaré solo mis propios registros.',
    accept: 'Aceptar y continuar',
  },
  mode: { title: '¿Cuál es su caso?', note: 'Puede cambiarlo después en Ajustes.' },
  setup: {
    title: 'Cree su perfil',
    introduction: {
      driver:
        'Agregue los números que quiere consultar. Puede omitir cualquiera y agregarlo después.',
      candidate:
        'Agregue su número de solicitud para seguir su estado. Puede estudiar para el examen sin él.',
    },
    privacy:
      'No necesita una cuenta. Rooflight nunca le pide contraseñas, su número de Seguro Social ni su ubicación.',
    skip: 'Omitir por ahora',
    save: 'Guardar y continuar',
  },
};
