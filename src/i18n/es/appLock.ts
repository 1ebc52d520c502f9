import type { appLock as english } from '../en/appLock';
import type { Translated } from '../translationTypes';

export const appLock: Translated<typeof english> = {
  title: 'Bloqueo de la app',
  intro: {
    title: 'Tus hábitos, solo para ti',
    ios: 'Yeartile pide Face ID, Touch ID o tu código cada vez que la abres.',
    android: 'Yeartile pide tu huella, tu cara o tu bloqueo de pantalla cada vez que la abres.',
  },
  toggle: 'Bloquear Yeartile',
  effects: {
    title: 'Mientras está activado',
    preview: 'Selector de apps',
    previewDetail: {
      ios: 'La vista previa queda tapada',
      android: 'La vista previa queda en blanco y no se permiten capturas',
    },
    notifications: 'Notificaciones',
    widgets: 'Widgets',
    noNames: 'No muestran nombres de hábitos',
  },
  noPasscode: {
    title: 'Este dispositivo no tiene código',
    whileOff: 'Crea un código en los ajustes del dispositivo y vuelve para activar el bloqueo.',
    whileOn:
      'Yeartile se abrirá sin preguntar hasta que vuelvas a crear un código en los ajustes del dispositivo.',
  },
  failed: 'No hemos podido confirmar que eres tú. Inténtalo de nuevo.',
  locked: 'Yeartile está bloqueada',
  unlock: 'Desbloquear',
  prompt: {
    unlock: 'Desbloquear Yeartile',
    turnOn: 'Activar el bloqueo de la app',
    turnOff: 'Desactivar el bloqueo de la app',
  },
};
