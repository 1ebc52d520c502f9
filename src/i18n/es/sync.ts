import type { sync as english } from '../en/sync';
import type { Translated } from '../translationTypes';

export const sync: Translated<typeof english> = {
  title: 'Sincronización',
  status: {
    idle: 'Al día',
    syncing: 'Sincronizando…',
    offline: 'Sin conexión',
    error: 'Error',
    off: 'Sincronización desactivada',
  },
  pendingCount_one: '{{amount}} cambio pendiente',
  pendingCount_other: '{{amount}} cambios pendientes',
  lastSync: 'Última sincronización',
  never: 'Aún no',
  changesWaiting: 'Cambios pendientes',
  account: { ios: 'cuenta de iCloud', android: 'cuenta de Google' },
  idleMessage: 'Todos tus hábitos están guardados en la nube.',
  offlineMessage: 'Sigue registrando. Tus cambios se subirán cuando vuelvas a tener conexión.',
  progress: {
    starting: 'Puedes seguir usando la app.',
    download_one: '{{amount}} cambio recibido',
    download_other: '{{amount}} cambios recibidos',
    upload: 'Subiendo cambios: {{completed}} de {{total}}',
  },
  errorCause: {
    identity:
      'No se pudo confirmar tu {{account}}. Comprueba que has iniciado sesión en este dispositivo.',
    purchase: 'No se pudo confirmar tu plan con la tienda, así que aún no se pueden subir cambios.',
    notGrandfathered:
      'Tu Pro gratuito solo sincroniza con una {{account}} que ya usaras aquí antes de que existiera Pro. Elígela si la tienes.',
    refused: 'La nube no aceptó algunos cambios.',
    quota: 'La nube ha alcanzado su límite de uso por ahora.',
    timeout: 'La nube tardó demasiado en responder.',
    unavailable: 'La nube no está disponible en este momento.',
    unexpected: 'Algo ha salido mal en este dispositivo. Comprueba que tenga espacio libre.',
  },
  errorMessage: '{{cause}} Tus hábitos están a salvo en este dispositivo.',
  offReason: {
    notConfigured:
      'Esta versión de la app no puede sincronizar. Tus hábitos se quedan en este dispositivo.',
    notEntitled: 'La sincronización es parte de Pro. Se activa mientras tengas un plan.',
    switchedOff: 'Los cambios se quedan en este dispositivo hasta que actives la sincronización.',
    signedOut:
      'Para sincronizar, inicia sesión en tu {{account}} desde los Ajustes del dispositivo.',
    notAuthorized:
      'Elige tu {{account}} para tener tus hábitos en todos tus dispositivos. No hace falta registrarse.',
    accountChanged:
      'Este dispositivo usa ahora otra {{account}}. No se subirá nada hasta que lo aceptes.',
    cloudDataDeleted:
      'Tus datos de la nube se han eliminado. Tus hábitos siguen en este dispositivo.',
    sessionEnded:
      'Este dispositivo ya no está conectado, normalmente porque los datos de la nube se eliminaron desde otro. Tus hábitos siguen aquí.',
  },
  turnOn: 'Activar la sincronización',
  export: 'Exportar una copia',
  invitation: {
    message: 'Usa tu cuenta de Google para tener tus hábitos en todos tus dispositivos Android.',
    accept: 'Configurar',
    decline: 'No, gracias',
  },
  switchTitle: 'Sincronizar este dispositivo',
  switchSubtitle: 'Usa tu {{account}}',
  changeAccount: 'Usar otra cuenta de Google',
  consent: {
    title: '¿Subir tus hábitos?',
    message: {
      ios: 'Tus hábitos, registros y notas se sincronizarán con la cuenta de iCloud que usa ahora este dispositivo y se combinarán con los que ya tenga.',
      android:
        'Tus hábitos, registros y notas se sincronizarán con la cuenta de Google que elijas a continuación y se combinarán con los que ya tenga.',
    },
    confirm: 'Sincronizar',
  },
  devices: {
    title: 'Qué dispositivos se sincronizan',
    ios: 'iPhone y iPad',
    android: 'Teléfonos y tabletas Android',
    included: 'Si usan la misma {{account}}',
    excluded: 'No se sincronizan con este. Usa Exportar e Importar para trasladar tus hábitos.',
  },
  deletion: {
    title: 'Eliminar datos de la nube',
    footnote:
      'Elimina todo lo que Yeartile guarda en la nube. Tus hábitos se quedan en este dispositivo.',
    confirmTitle: '¿Eliminar los datos de la nube?',
    message:
      'Tus hábitos, registros y notas se eliminarán de la nube para siempre y la sincronización se desactivará en todos tus dispositivos. Cada uno conserva lo que ya tiene.',
    grandfatheredTitle: 'No podrás volver a sincronizar',
    grandfatheredMessage:
      'Tu Pro gratuito está registrado en estos datos. Este dispositivo conserva Pro, pero no podrá volver a subir cambios, y Restaurar no encontrará Pro en uno nuevo.',
    billingTitle: 'Esto no cancela una suscripción',
    billingMessage: 'El cobro continúa hasta que la canceles en {{store}}.',
    done: 'Datos de la nube eliminados',
    failed: 'No se pudieron eliminar tus datos de la nube',
  },
  enableFailed: 'No se pudo activar la sincronización',
  failure: {
    offline: 'Conéctate a internet e inténtalo de nuevo.',
    identity: 'Inicia sesión en tu {{account}} en este dispositivo e inténtalo de nuevo.',
    other: 'Inténtalo de nuevo en un momento.',
  },
};
