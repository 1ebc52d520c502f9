import type { timer as english } from '../en/timer';
import type { Translated } from '../translationTypes';

export const timer: Translated<typeof english> = {
  ready: 'Preparado',
  running: 'En marcha',
  paused: 'En pausa',
  start: 'Empezar',
  pause: 'Pausar',
  resume: 'Reanudar',
  finish: 'Terminar',
  backgroundHint: 'El cronómetro sigue aunque salgas de la app.',
  countsForToday: 'Cuenta para hoy',
  countsForDate: 'Cuenta para el {{date}}',
  progress: {
    build: '{{minutes, number}} de {{target, number}} min',
    quit: '{{minutes, number}} min · menos de {{target, number}}',
    reached: 'Meta cumplida · {{minutes, number}} min',
  },
  banner: {
    pause: 'Pausar el cronómetro de {{name}}',
    resume: 'Reanudar el cronómetro de {{name}}',
    openHint: 'Abre el cronómetro',
  },
  review: {
    minutes: 'Minutos que añadir',
    unit_one: 'minuto',
    unit_other: 'minutos',
    total: 'Nuevo total: {{total}}',
    add_one: 'Añadir {{count, number}} minuto',
    add_other: 'Añadir {{count, number}} minutos',
    addUnknown: 'Añadir minutos',
    added_one: '{{name}}: {{count, number}} minuto añadido',
    added_other: '{{name}}: {{count, number}} minutos añadidos',
    invalid: 'Escribe un número entero entre 1 y {{max, number}}.',
    back: 'Volver al cronómetro',
    limitTitle: 'El cronómetro ha contado un día o más',
    limitMessage: 'Escribe los minutos que dedicaste de verdad.',
  },
  discard: {
    action: 'Descartar el cronómetro',
    title: '¿Descartar este cronómetro?',
    message: 'Su tiempo no se añadirá a tu hábito.',
    confirm: 'Descartar',
    keep: 'Conservar',
  },
  notMinutes: {
    title: 'Este hábito no cuenta minutos',
    message: 'Cambia su meta a minutos en el editor para usar el cronómetro.',
  },
};
