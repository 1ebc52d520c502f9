import type { settings as english } from '../en/settings';
import type { Translated } from '../translationTypes';

export const settings: Translated<typeof english> = {
  sections: {
    data: 'Tus datos',
    habits: 'Hábitos',
    preferences: 'Preferencias',
    about: 'Acerca de',
  },
  export: 'Exportar',
  exportHint: 'Copia u hoja de cálculo',
  import: 'Importar',
  importHint: 'De una copia o de otra app',
  safetyBackups: 'Copias automáticas',
  safetyBackupsHint: 'Guardadas en este dispositivo',
  manageHabitsHint: 'Ordenar y archivar',
  pauseAllHint: 'Descansa sin perder rachas',
  notSetUp: 'Sin activar',
  compactToday: 'Hoy compacto',
  compactTodayHint: 'Tarjetas sin cuadrícula',
  version: 'Yeartile {{version}}',
  weekStart: {
    title: 'Inicio de semana',
    intro: 'El día que va primero en cuadrículas, selectores de días y gráficos.',
    device: 'Como en este dispositivo',
    weeklyGoalsTitle: 'Las metas semanales van siempre de lunes a domingo',
    weeklyGoalsMessage: 'Tus rachas no cambian, elijas el día que elijas.',
  },
  dayStart: {
    title: 'Inicio del día',
    intro: '¿Trasnochas? Lo que registres antes de esta hora cuenta para el día anterior.',
    midnight: 'Medianoche',
    footnote:
      'Se aplica a Hoy, al rescate, a los recordatorios y a los widgets. Los registros anteriores conservan su fecha.',
  },
  appearance: {
    title: 'Apariencia',
    system: 'Sistema',
    light: 'Clara',
    dark: 'Oscura',
    footnote: 'Con Sistema, cambia entre clara y oscura a la vez que tu dispositivo.',
  },
};
