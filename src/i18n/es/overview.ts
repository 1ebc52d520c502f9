import type { overview as english } from '../en/overview';
import type { Translated } from '../translationTypes';

export const overview: Translated<typeof english> = {
  allHabits: 'Todos los hábitos',
  goalsMet: 'Cumplimiento',
  completeDays: 'Días completos',
  squares: 'Casillas',
  habits: 'Hábitos',
  empty: {
    title: 'Tu año empieza aquí',
    message: 'Crea un hábito y cada día que cumplas tus metas rellenará una casilla.',
    action: 'Crear un hábito',
  },
  day: {
    share: 'Cumplidos: {{metCount}} de {{dueCount}}',
    nothingDue: 'No tocaba nada',
    noHabits: 'Aún no habías empezado ningún hábito',
  },
};
