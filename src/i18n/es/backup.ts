import type { backup as english } from '../en/backup';
import type { Translated } from '../translationTypes';

export const backup: Translated<typeof english> = {
  counts: {
    habits_one: '{{count, number}} hábito',
    habits_other: '{{count, number}} hábitos',
    habitsLabel_one: 'Hábito',
    habitsLabel_other: 'Hábitos',
    entriesLabel_one: 'Registro',
    entriesLabel_other: 'Registros',
    notesLabel_one: 'Nota',
    notesLabel_other: 'Notas',
  },
  export: {
    title: 'Exportar',
    headline: 'Tu historial es tuyo',
    intro: 'Guarda una copia donde quieras. Siempre puedes exportar, con o sin plan.',
    backup: 'Copia de seguridad',
    backupHint:
      'Todo: hábitos, metas, registros, notas y recordatorios. Impórtala para recuperarlo.',
    backupAction: 'Exportar copia',
    spreadsheet: 'Hoja de cálculo',
    spreadsheetHint:
      'Un CSV con una fila por hábito y día, para Excel, Numbers u Hojas de cálculo. No incluye metas ni recordatorios.',
    spreadsheetAction: 'Exportar hoja de cálculo',
    failed: 'No se pudo exportar el archivo',
    failedHint: 'Comprueba que el dispositivo tenga espacio libre e inténtalo de nuevo.',
  },
  import: {
    title: 'Importar',
    headline: 'Trae tu historial',
    intro: 'Elige un archivo y mira primero qué contiene. Nada cambia hasta que confirmes.',
    choose: 'Elegir un archivo',
    chooseAnother: 'Elegir otro archivo',
    worksWith: 'Compatible con',
    limits: 'Archivos de hasta {{megabyteLimit}} MB y {{recordLimit, number}} registros.',
    reading: 'Leyendo el archivo…',
    unreadable: 'No se puede leer este archivo',
    unopened: 'No se pudo abrir. Si está en la nube, descárgalo e inténtalo de nuevo.',
    dateOrderQuestion: '¿Cómo están escritas las fechas?',
    dayFirst: 'El día va primero',
    monthFirst: 'El mes va primero',
    safetyBackup: 'Creando una copia automática…',
    saving: 'Importando…',
    interruptionHint: 'Si se interrumpe, no cambia nada.',
    failed: 'No se pudo guardar la importación',
    failedHint:
      'No se cambió nada. Comprueba que el dispositivo tenga espacio libre e inténtalo de nuevo.',
    done: 'Importación completada',
    doneHint: 'Esto es lo que se añadió o actualizó.',
    nothingNew: 'Ya está todo al día',
    nothingNewHint: 'Todo lo de este archivo ya está aquí o se editó después.',
    noHabits: 'No hay hábitos en este archivo',
    noHabitsHint: 'El archivo se puede leer, pero no contiene nada que importar.',
  },
  sources: {
    yeartile: { name: 'Copia de Yeartile', hint: 'Un archivo de Exportar' },
    loop: { name: 'Loop Habit Tracker', hint: 'El zip de su exportación en CSV' },
    habitKit: { name: 'HabitKit', hint: 'Su exportación en JSON' },
    habitBull: { name: 'HabitBull', hint: 'Su exportación en CSV' },
    streaks: { name: 'Streaks', hint: 'Su exportación en CSV' },
    table: { name: 'Hoja de cálculo', hint: 'Un CSV con fecha, hábito, valor y nota' },
  },
  preview: {
    part: 'Parte {{number}} de {{total}}. Combina todas las partes para restaurar la copia entera.',
    modeHeading: 'Cómo importar',
    merge: 'Combinar',
    replace: 'Reemplazar',
    mergeHint:
      'Añade el archivo a lo que ya tienes. Si difieren, se conserva el cambio más reciente.',
    replaceHint:
      'Deja tus hábitos igual que en el archivo, también en tus dispositivos sincronizados.',
    mergeAction: 'Combinar con mis hábitos',
    replaceAction: 'Reemplazar mis hábitos',
    habitsHeading: 'Después de importar',
    alreadyHere: 'Ya lo tienes',
    staysDeleted: 'Eliminaste este hábito, así que sigue en Eliminados hace poco.',
    archived: 'Archivado',
    streaks: 'Racha: {{current}} · Mejor: {{best}}',
    confirmTitle: '¿Reemplazar tus hábitos?',
    confirmMessage:
      'Se quitarán los registros, notas y recordatorios que no estén en el archivo. Antes se crea una copia automática.',
    confirmRemoved_one: '{{count, number}} hábito pasará a Eliminados hace poco.',
    confirmRemoved_other: '{{count, number}} hábitos pasarán a Eliminados hace poco.',
  },
  safety: {
    title: 'Copias automáticas',
    restoreTitle: 'Restaurar',
    chooseAnother: 'Elegir otra copia',
    headline: 'Vuelve atrás en el tiempo',
    intro:
      'Yeartile guarda las últimas {{keptCount}} copias diarias y las últimas {{keptCount}} previas a una importación. Toca una para ver qué contiene y restaurarla.',
    daily: 'Diarias',
    import: 'Antes de importar',
    deviceOnly: 'Se quedan en este dispositivo',
    deviceOnlyHint: 'Se eliminan con la app. Para guardar una copia en otro lugar, usa Exportar.',
    empty: 'Aún no hay copias automáticas',
    emptyHint: 'Cuando tengas un hábito, se creará una cada día y antes de cada importación.',
    loadFailed: 'No se pudieron cargar las copias',
    loadFailedHint: 'No se eliminó nada. Inténtalo de nuevo.',
    kilobytes: '{{size}} KB',
    megabytes: '{{size}} MB',
  },
  location: {
    line: 'Línea {{line}}',
    memberLine: '{{member}}, línea {{line}}',
    record: 'Registro {{number}} de «{{list}}»',
  },
  problems: {
    emptyFile: 'El archivo está vacío.',
    fileTooLarge: 'Supera el límite de {{megabyteLimit}} MB.',
    unzippedTooLarge: 'Descomprimido, supera el límite de {{megabyteLimit}} MB.',
    tooManyRecords: 'Supera el límite de {{recordLimit, number}} registros.',
    unknownEncoding:
      'No es texto UTF-8 ni UTF-16. Desde una hoja de cálculo, guárdalo como «CSV UTF-8».',
    malformedJson: 'Su JSON está dañado o incompleto. Prueba a exportarlo de nuevo.',
    unknownJson: 'Es JSON, pero no es una copia de Yeartile ni una exportación de HabitKit.',
    unknownFormatVersion:
      'Su «formatVersion» es {{value}}, y esta versión de Yeartile no la conoce. Puede que actualizar la app lo resuelva.',
    damagedZip: 'El zip está dañado o incompleto. Prueba a exportarlo de nuevo.',
    unknownZip:
      'El zip no contiene el Habits.csv de Loop. Si es una hoja de cálculo, guárdala como «CSV UTF-8».',
    unzippedLoopFile: 'Es solo una parte de una exportación de Loop. Elige el zip completo.',
    unknownTable:
      'No es una copia de seguridad, y ninguna fila nombra las columnas «fecha» y «hábito».',
    missingColumn: 'El encabezado no tiene la columna «{{field}}».',
    unclosedQuote: 'Hay unas comillas sin cerrar o con texto detrás.',
    extraCells:
      'Hay más celdas que columnas. Pon entre comillas los textos o números que contengan el separador.',
    invalidRecord: 'No es un registro con campos.',
    missingField: 'Falta «{{field}}».',
    invalidField: '«{{field}}» no puede ser «{{value}}».',
    invalidDate: '«{{value}}» en «{{field}}» no es una fecha válida. Escríbela como 2027-01-31.',
    invalidNumber: '«{{value}}» en «{{field}}» no es una cantidad válida.',
    ambiguousDate:
      '«{{value}}» en «{{field}}» puede llevar primero el día o el mes, y ninguna otra fecha del archivo lo aclara.',
    ambiguousYear:
      '«{{value}}» en «{{field}}» puede llevar el año al principio o al final. Escribe las fechas como 2027-01-31.',
    ambiguousNumber:
      '«{{value}}» en «{{field}}» puede indicar miles o decimales. Escríbelo sin separador de miles o con dos decimales.',
  },
  adjustments: {
    nameShortened: 'El nombre se acorta.',
    unitShortened: 'La unidad se acorta.',
    descriptionOmitted: 'Su descripción no se importa.',
    historyMissing: 'El zip no contiene el historial de este hábito.',
    pastScheduleReplaced:
      'Cambió entre una meta diaria y una semanal. Los días anteriores siguen su última frecuencia.',
    minutesGoal: 'Pasa a ser una meta en minutos.',
    assumedOnceADay: 'El archivo no indica una meta, así que es una vez al día.',
    assumedCount: 'El archivo no indica una meta, así que es una cantidad con meta de 1.',
    pauseAdded: 'Está archivado, así que queda en pausa tras su último registro.',
    frequencyConverted: '«{{times}}× cada {{dayCount}} días» pasa a ser {{perWeek}}× por semana.',
    periodTargetConverted:
      '«Al menos {{amount, number}} en {{dayCount}} días» pasa a ser cualquier cantidad, {{perWeek}}× por semana.',
    limitConverted:
      '«Como máximo {{amount, number}}» pasa a ser un hábito que dejar: menos de {{target}}.',
    periodLimitConverted:
      '«Como máximo {{amount, number}} en {{dayCount}} días» pasa a ser un hábito que dejar: menos de {{target}} cada día.',
    targetRounded: 'La meta de {{amount, number}} pasa a ser {{target}}.',
    scaled:
      'La meta y las cantidades se cuentan en unidades de {{factor, number}}. Las notas conservan las cantidades exactas.',
    columnsIgnored: 'Estas columnas no se importan: {{columns}}.',
    notesShortened_one: 'Se acorta {{count, number}} nota larga.',
    notesShortened_other: 'Se acortan {{count, number}} notas largas.',
    amountsRounded_one:
      '{{count, number}} cantidad se redondea hacia abajo. La nota de ese día conserva la exacta.',
    amountsRounded_other:
      '{{count, number}} cantidades se redondean hacia abajo. La nota de cada día conserva la exacta.',
    amountsCapped_one:
      '{{count, number}} cantidad es demasiado grande y se limita. La nota de ese día conserva la exacta.',
    amountsCapped_other:
      '{{count, number}} cantidades son demasiado grandes y se limitan. La nota de cada día conserva la exacta.',
    emptyValues_one: '{{count, number}} fila no tiene valor y no cuenta como hecha.',
    emptyValues_other: '{{count, number}} filas no tienen valor y no cuentan como hechas.',
    partialDays_one: '{{count, number}} avance parcial no cuenta por sí solo.',
    partialDays_other: '{{count, number}} avances parciales no cuentan por sí solos.',
    duplicatesJoined_one: '{{count, number}} fila repite un día. Se conserva la cantidad mayor.',
    duplicatesJoined_other:
      '{{count, number}} filas repiten un día. Se conserva la cantidad mayor.',
    duplicatesReplaced_one:
      '{{count, number}} registro aparece dos veces. Se conserva una copia, la más reciente si difieren.',
    duplicatesReplaced_other:
      '{{count, number}} registros aparecen dos veces. Se conserva una copia de cada uno, la más reciente si difieren.',
    remindersOmitted_one: '{{count, number}} recordatorio supera el límite y no se importa.',
    remindersOmitted_other: '{{count, number}} recordatorios superan el límite y no se importan.',
    orphansKept_one:
      '{{count, number}} registro pertenece a un hábito que no está en el archivo. Se conserva y aparecerá cuando tengas ese hábito.',
    orphansKept_other:
      '{{count, number}} registros pertenecen a hábitos que no están en el archivo. Se conservan y aparecerán cuando tengas esos hábitos.',
    orphansOmitted_one:
      '{{count, number}} registro no pertenece a ningún hábito del archivo y no se importa.',
    orphansOmitted_other:
      '{{count, number}} registros no pertenecen a ningún hábito del archivo y no se importan.',
  },
};
