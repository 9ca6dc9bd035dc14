import type { profile as english } from '../en/profile';
import type { Translation } from '../translation';

export const profile: Translation<typeof english> = {
  editTitle: 'Editar perfil',
  editIntroduction:
    'Escriba solo sus propios números. Deje un campo vacío para omitir su consulta.',
  language: 'Idioma',
  mode: 'Modo',
  modes: {
    driver: {
      name: 'Conductor',
      title: 'Ya manejo',
      description: 'Licencia, vehículo, multas y plazos',
    },
    candidate: {
      name: 'Aspirante',
      title: 'Estoy sacando mi licencia',
      description: 'Solicitud y práctica para el examen',
    },
    both: { name: 'Conductor y aspirante', title: 'Las dos cosas', description: 'Quiero ver todo' },
  },
  fields: {
    tlcLicenseNumber: {
      label: 'Número de licencia de la TLC',
      hint: 'Está en su licencia de la TLC, no en la del DMV.',
      error: 'Escriba los 5 a 8 dígitos de su licencia de la TLC.',
    },
    plateNumber: {
      label: 'Número de placa o de medallón',
      hint: 'Por ejemplo, T123456C. En un taxi amarillo también sirve el número de medallón del techo.',
      error: 'Escriba de 2 a 8 letras o dígitos.',
    },
    plateState: {
      label: 'Estado que emitió la placa',
      hint: 'Las placas de la TLC y los medallones son de NY.',
      error: 'Escriba las dos letras del estado, como NY.',
    },
    vehicleLicenseNumber: {
      label: 'Número de licencia del vehículo',
      hint: 'Está en la calcomanía de la TLC del parabrisas. Con placa de Nueva York casi nunca hace falta.',
      error: 'Escriba de 4 a 8 letras o dígitos.',
    },
    applicationNumber: {
      label: 'Número de solicitud',
      hint: 'Está en la confirmación que le dio la TLC al hacer su solicitud.',
      error: 'Escriba de 3 a 20 caracteres.',
    },
  },
  vehicleChange: {
    title: '¿Cambió de vehículo?',
    message:
      'La licencia de vehículo {{vehicleLicenseNumber}} se guardó con su placa anterior, {{plateNumber}}. Si es de otro vehículo, su consulta podría mostrar ese vehículo.',
    remove: 'Sí, quitar esa licencia',
    keep: 'No, es el mismo',
  },
};
