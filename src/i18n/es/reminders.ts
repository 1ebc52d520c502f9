import type { reminders as english } from '../en/reminders';
import type { Translated } from '../translationTypes';

export const reminders: Translated<typeof english> = {
  notification: {
    channel: 'Recordatorios de hábitos',
    once: '¿Vamos a por la casilla de hoy?',
    goal: 'Meta de hoy: {{amount}}.',
    progress: 'Hoy llevas {{progress}}.',
    quit: 'Día a día. Lo haces por ti.',
    rescue: '¿Día ajetreado? Con {{amount}} mantienes tu racha.',
    rescueOnce: '¿Día ajetreado? Una versión pequeña también mantiene tu racha.',
    rescueTitle_one: 'Un paso más pequeño mantiene tu racha',
    rescueTitle_other: 'Unos pasos más pequeños mantienen {{count}} rachas',
    sharedTitle_one: 'Un hábito para hoy',
    sharedTitle_other: '{{count}} hábitos para hoy',
    namesAndMore_one: '{{names}} y {{count}} más',
    namesAndMore_other: '{{names}} y {{count}} más',
    hiddenBody: 'Abre Yeartile para echar un vistazo.',
    planEndTitle: 'Sigue recibiendo tus recordatorios',
    planEndBody: 'Abre Yeartile un momento y preparará los siguientes.',
  },
  off: {
    title: 'Las notificaciones están desactivadas',
    message: 'Tus horas se guardan, pero los recordatorios aún no pueden llegarte.',
    openSettings: 'Abrir ajustes',
    turnOn: 'Activar',
  },
  exactAlarms: {
    title: 'Los recordatorios pueden llegar tarde',
    message: 'Permite «Alarmas y recordatorios» para que Android los entregue a su hora.',
    allow: 'Permitir',
  },
  requestFailed: 'No se pudo abrir. Puedes cambiarlo en los ajustes del teléfono.',
  settings: {
    title: 'Notificaciones',
    permission: 'Permitir notificaciones',
    permissionHint: 'Cambiar en los ajustes del sistema',
    permissionPromptHint: 'Toca para activarlas',
    exactAlarms: 'Entrega puntual',
    exactAlarmsHint: 'Alarmas y recordatorios',
    listTitle: 'Recordatorios',
    footer:
      'Los recordatorios solo llegan los días que toca un hábito y paran cuando lo completas. Si un paso más pequeño puede mantener una racha, también recibes un aviso amable a las {{time}}.',
    emptyTitle: 'Aún no hay recordatorios',
    emptyMessage: 'Cada hábito puede tener hasta {{count}} horas de recordatorio.',
    withoutReminders: 'Sin recordatorios',
    addTime: 'Añadir una hora',
  },
};
