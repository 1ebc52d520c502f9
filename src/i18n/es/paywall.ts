import type { paywall as english } from '../en/paywall';
import type { Translated } from '../translationTypes';

export const paywall: Translated<typeof english> = {
  title: 'Yeartile Pro',
  restore: 'Restaurar',
  headline: 'Tu año,\ncasilla a casilla',
  benefits: {
    habits: 'Crea o deja hábitos sin límite',
    widgets: 'Widgets, recordatorios y rescate',
    sync: {
      ios: 'Sincroniza tus dispositivos Apple',
      android: 'Sincroniza tus dispositivos Android',
    },
    privacy: 'Sin anuncios ni rastreo',
  },
  storeName: { ios: 'App Store', android: 'Google Play' },
  connecting: 'Conectando con la tienda…',
  unavailable: 'Tienda no disponible, inténtalo de nuevo',
  unavailableHint: 'Comprueba tu conexión con {{store}}.',
  plans: {
    monthly: {
      name: 'Mensual',
      billing: 'Se cobra cada mes',
      buy: 'Suscribirme por {{price}} al mes',
      renewal: 'Se renueva cada mes hasta que lo canceles en {{store}}.',
    },
    yearly: {
      name: 'Anual',
      billing: 'Se cobra cada año',
      buy: 'Suscribirme por {{price}} al año',
      renewal: 'Se renueva cada año hasta que lo canceles en {{store}}.',
    },
    lifetime: {
      name: 'De por vida',
      billing: 'Pago único',
      buy: 'Pagar {{price}} una sola vez',
      renewal: 'Un solo pago, sin renovaciones.',
    },
  },
  trial: {
    badge: '7 días de prueba',
    buy: 'Probar 7 días, luego {{price}}/mes',
    renewal: 'Tras la prueba gratis, se renueva cada mes hasta que lo canceles en {{store}}.',
  },
  saving: 'Ahorra un {{percent}}',
  planRequired: 'Yeartile requiere un plan.',
  purchasing: 'Esperando a la tienda…',
  cancelled: 'Compra cancelada. No se te ha cobrado nada.',
  outcome: {
    refused: {
      title: 'La tienda rechazó la compra',
      message: 'Revisa tu método de pago y las restricciones de compra, e inténtalo de nuevo.',
    },
    failed: {
      title: 'La compra no se completó',
      message: 'Inténtalo de nuevo o toca Restaurar si se te cobró.',
    },
    pending: {
      title: 'Pendiente de aprobación',
      message: 'Tu compra se activará sola cuando la tienda la confirme.',
    },
  },
  restoreOutcome: {
    restored: 'Tu compra se ha restaurado.',
    notFound: 'No hay ninguna compra activa en esta cuenta de la tienda.',
    failed: 'No se pudieron restaurar las compras. Comprueba tu conexión e inténtalo de nuevo.',
  },
  confirmation: {
    trial: 'Tu prueba de 7 días ha empezado.',
    pro: 'Te damos la bienvenida a Yeartile Pro.',
    lifetime: 'Yeartile Pro es tuyo para siempre.',
  },
  locked: {
    expired: {
      title: 'Tu plan ha terminado',
      message: 'Tu historial sigue aquí y puedes exportarlo.',
    },
    unverified: {
      title: 'Hay que comprobar tu plan',
      message:
        'La tienda lleva 7 días sin confirmarlo. Yeartile se abrirá en cuanto lo haga, sin volver a comprar. Tu historial sigue aquí.',
    },
    export: 'Exportar',
    exportHint: 'Guarda tu historial en un archivo, gratis',
    deleteCloudData: 'Eliminar datos de la nube',
    deleteCloudDataHint: 'Borra la copia sincronizada',
  },
  plan: {
    title: 'Tu plan',
    name: {
      none: 'Sin plan',
      trial: 'Prueba gratis',
      monthly: 'Pro mensual',
      yearly: 'Pro anual',
      lifetime: 'Pro de por vida',
      grandfathered: 'Pro de cortesía',
    },
    detail: {
      none: 'Elige un plan para usar Yeartile',
      trialConverts: 'Pasa al plan mensual el {{date}}',
      renews: 'Se renueva el {{date}}',
      ends: 'Termina el {{date}}',
      renewsUndated: 'Se renueva automáticamente',
      endsUndated: 'Termina con el periodo actual',
      lifetime: 'Tuyo para siempre',
      grandfathered: 'Todas las funciones, gratis para siempre',
    },
    manage: 'Gestionar suscripción',
    manageHint: 'Cámbiala o cancélala en {{store}}',
    manageFailed: 'No se pudo abrir la tienda. Inténtalo de nuevo.',
    restoreHint: 'Busca tus compras anteriores',
    included: 'Incluye',
    upgradeTitle: 'Paga una vez y quédatelo',
    upgradeMessage:
      'El plan de por vida no cancela tu suscripción. Cancélala después en {{store}} para que no se te vuelva a cobrar.',
    cancelReminder: {
      title: 'Tu suscripción sigue renovándose',
      message:
        'Ya no la necesitas. Cancélala en Gestionar suscripción para que no se te vuelva a cobrar.',
    },
  },
};
