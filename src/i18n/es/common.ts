import type { common as english } from '../en/common';
import type { Translated } from '../translationTypes';

export const common: Translated<typeof english> = {
  appName: 'Yeartile',
  back: 'Atrás',
  cancel: 'Cancelar',
  close: 'Cerrar',
  delete: 'Eliminar',
  done: 'Listo',
  loading: 'Cargando',
  off: 'No',
  on: 'Sí',
  retry: 'Reintentar',
  save: 'Guardar',
  undo: 'Deshacer',
  today: 'Hoy',
  yesterday: 'Ayer',
  increase: 'Aumentar',
  decrease: 'Reducir',
  saveFailed: 'No se pudo guardar. Inténtalo de nuevo.',
  messageWithAction: '{{text}}. {{action}} está al final de la pantalla.',
  calendar: {
    previousDay: 'Día anterior',
    nextDay: 'Día siguiente',
    previousMonth: 'Mes anterior',
    nextMonth: 'Mes siguiente',
    previousYear: 'Año anterior',
    nextYear: 'Año siguiente',
  },
  tabs: { today: 'Hoy', overview: 'Resumen', settings: 'Ajustes' },
  startFailed: {
    title: 'No se pudieron abrir tus hábitos',
    message: 'No se ha borrado nada. Comprueba que tu teléfono tenga espacio e inténtalo de nuevo.',
  },
  crashed: {
    title: 'Algo ha salido mal',
    message:
      'Tu historial está a salvo en este teléfono. Puedes reintentarlo o exportar antes una copia.',
    export: 'Exportar una copia',
    exportFailed: 'No se pudo exportar la copia.',
  },
  habitGone: {
    title: 'Este hábito ya no está aquí',
    message: 'Si se eliminó en los últimos 30 días, puedes recuperarlo desde Ajustes.',
  },
};
