import type { widgets as english } from '../en/widgets';
import type { Translated } from '../translationTypes';

export const widgets: Translated<typeof english> = {
  openApp: 'Abre la app',
  noHabits: 'Aún no hay hábitos',
  nothingDue: 'Nada pendiente hoy',
  habitUnavailable: 'Este hábito ya no está aquí',
  restDay: 'Día de descanso',
  hiddenName: 'Hábito {{position}}',
  undo: 'Anular',
  undoCheckIn: 'Anular el último desliz en {{name}}',
  shareLabel: 'Hábitos cumplidos hoy: {{metCount}} de {{dueCount}}',
  gridLabel: 'Casillas completas en las últimas 5 semanas: {{value}}',
  configuration: {
    oneTitle: 'Elige un hábito',
    severalTitle: 'Elige hábitos',
    automatic: 'Automático',
    automaticOne: 'El primer hábito que toca hoy',
    automaticSeveral: 'Los primeros {{limit}} hábitos que tocan hoy',
    selectedCount: 'Elegidos: {{selected}} de {{limit}}',
    lockedMessage: 'Los widgets son parte de Yeartile Pro. Abre la app para ver tu plan.',
    noHabitsMessage: 'Crea un hábito en la app y aparecerá en este widget.',
  },
  picker: {
    habitName: 'Hábito',
    habitDescription: 'Anota tu hábito y mira tus últimas cinco semanas.',
    habitListName: 'Hoy',
    habitListDescription: 'Anota hasta cuatro hábitos.',
    ringName: 'Progreso',
    ringDescription: 'Mira cuántos hábitos de hoy has cumplido.',
    habitsParameter: 'Hábitos',
    checkInAction: 'Anotar',
  },
};
