import type { today as english } from '../en/today';
import type { Translated } from '../translationTypes';

export const today: Translated<typeof english> = {
  addHabit: 'Nuevo hábito',
  backToToday: 'Volver a hoy',
  share: '{{metCount}} de {{dueCount}} hechos',
  openHabit: 'Abre el año y el historial',
  notDueToday: 'Hoy no tocan',
  notDue: 'No tocaban',
  paused: 'En pausa',
  pausedUntil: 'En pausa hasta el {{date}}',
  pausedIndefinitely: 'En pausa hasta que lo reanudes',
  resume: 'Reanudar',
  resumeHabit: 'Reanudar {{name}}',
  resumeAll: 'Reanudar todos',
  restDay: { title: 'Nada pendiente', message: 'Disfruta del descanso. Tus rachas están a salvo.' },
  empty: {
    title: 'Aún no hay hábitos',
    message: 'Cada registro rellena una casilla. Empieza con algo pequeño.',
    create: 'Crear',
    ideas: 'O parte de una idea',
    import: 'Importar de una copia u otra app',
  },
  allArchived: {
    title: 'Todos tus hábitos están archivados',
    message: 'Su historial se conserva. Recupera alguno o empieza algo nuevo.',
    manage: 'Ver hábitos archivados',
  },
  arriving: {
    title: 'Buscando tus hábitos',
    message: 'Si usas Yeartile en otro dispositivo, tus hábitos están en camino.',
  },
  ideas: {
    water: 'Agua',
    waterUnit: 'vasos',
    read: 'Leer',
    run: 'Salir a correr',
    noSmoking: 'No fumar',
  },
  rescue: {
    titles: {
      weekday0: 'Los domingos pueden ser ajetreados',
      weekday1: 'Los lunes pueden ser ajetreados',
      weekday2: 'Los martes pueden ser ajetreados',
      weekday3: 'Los miércoles pueden ser ajetreados',
      weekday4: 'Los jueves pueden ser ajetreados',
      weekday5: 'Los viernes pueden ser ajetreados',
      weekday6: 'Los sábados pueden ser ajetreados',
    },
    message: 'Con {{amount}} de {{name}} mantienes tu racha de {{streak}} días.',
    messageCount: '{{name}}: con solo {{amount}} mantienes tu racha de {{streak}} días.',
    messageOnce: 'Con una versión corta de {{name}} mantienes tu racha de {{streak}} días.',
    accept: 'Hacer {{amount}}',
    acceptOnce: 'Hacer la corta',
    dismiss: 'Hoy no',
    progress: '{{progress}} · Rescate',
  },
};
