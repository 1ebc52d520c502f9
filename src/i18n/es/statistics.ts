import type { statistics as english } from '../en/statistics';
import type { Translated } from '../translationTypes';

export const statistics: Translated<typeof english> = {
  title: 'Estadísticas',
  rate: 'Cumplimiento en 90 días',
  dueDays_one: '{{metDayCount}} de {{count}} día previsto',
  dueDays_other: '{{metDayCount}} de {{count}} días previstos',
  trend: {
    points_one: '{{count}} punto',
    points_other: '{{count}} puntos',
    steady: 'Estable',
    unknown: 'Aún sin tendencia',
    up: 'Sube {{points}} respecto a los 30 días anteriores',
    down: 'Baja {{points}} respecto a los 30 días anteriores',
    flat: 'Casi igual que en los 30 días anteriores',
    footnote:
      'La línea es tu cumplimiento en 30 días. La flecha compara los últimos 30 días con los 30 anteriores.',
    summary: 'Tu cumplimiento en 30 días pasó del {{first}} al {{last}} en los últimos 90 días.',
  },
  weekdays: {
    title: 'Por día de la semana',
    weakest: 'El {{weekday}} es el día que más te cuesta.',
    noWeakest: 'Ningún día destaca.',
    checkIns: 'Registros en los últimos 90 días.',
    cleanDays: 'Días limpios en los últimos 90 días.',
    notDue: 'no toca',
  },
  totals: {
    title: 'Desde el principio',
    daysMet: 'Días cumplidos',
    cleanDays: 'Días limpios',
    time: 'Tiempo total',
    count: 'En total',
    slips: 'Deslices',
    rescues: 'Rescates',
    hours: '{{hours, number}} h',
    minutes: '{{minutes, number}} min',
  },
  notEnoughData: {
    title: 'Aún no hay datos suficientes',
    progress:
      'Tu cumplimiento y tu tendencia aparecen tras {{required}} días previstos. Llevas {{dueDayCount}}.',
    nothingDue:
      'No tocaba ningún día de los últimos 90. Tu cumplimiento volverá con el próximo día previsto.',
  },
};
