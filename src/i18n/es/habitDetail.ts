import type { habitDetail as english } from '../en/habitDetail';
import type { Translated } from '../translationTypes';

export const habitDetail: Translated<typeof english> = {
  edit: 'Editar hábito',
  pause: 'Pausar hábito',
  currentStreak: 'Racha actual',
  bestStreak: 'Mejor racha',
  noRateYet: 'Pronto',
  archived: {
    title: 'Archivado',
    message: 'No aparece en Hoy ni envía recordatorios. Su historial se conserva.',
    action: 'Desarchivar',
  },
  grid: {
    pastYear: 'Último año',
    met: 'Cumplido',
    missed: 'Sin cumplir',
    skipped: 'Omitido o en pausa',
    less: 'Menos',
    more: 'Más',
    summary:
      '{{label}}. Casillas completas: {{fullCount}}. A medias: {{partialCount}}. Sin cumplir: {{missedCount}}.',
  },
  history: 'Historial',
  notesFailed: 'No se pudieron leer tus notas',
  search: {
    title: 'Buscar en las notas',
    placeholder: 'Escribe una palabra',
    count_one: '{{count, number}} nota',
    count_other: '{{count, number}} notas',
    noResults: {
      title: 'No se encontraron notas',
      message: 'Prueba con una palabra más corta o con otra.',
    },
    noNotes: {
      title: 'Aún no hay notas',
      message: 'Toca un día de la cuadrícula o del historial para añadir una.',
    },
  },
  share: {
    title: 'Comparte tu año',
    action: 'Compartir imagen',
    privacy: 'Solo se comparte esta imagen. Tus notas siguen siendo privadas.',
    failed: 'No se pudo compartir la imagen. Inténtalo de nuevo.',
    rate: 'Éxito',
    yearTo: 'Un año hasta el {{date}}',
  },
};
