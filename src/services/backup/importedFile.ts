import type { DayIndex } from '../../domain/calendar';
import type { FilePart } from '../../domain/exportFile';
import type { RecordSet } from '../../domain/records';
import type { FileLimits } from './fileLimits';

export type ImportSource = 'yeartile' | 'loop' | 'habitKit' | 'habitBull' | 'streaks' | 'table';

/** One way in which the imported records differ from the file. */
export type Adjustment =
  | {
      type:
        | 'nameShortened'
        | 'unitShortened'
        | 'descriptionOmitted'
        | 'historyMissing'
        | 'pastScheduleReplaced'
        | 'minutesGoal'
        | 'assumedOnceADay'
        | 'assumedCount'
        | 'pauseAdded';
    }
  | {
      type:
        | 'notesShortened'
        | 'amountsRounded'
        | 'amountsCapped'
        | 'emptyValues'
        | 'partialDays'
        | 'duplicatesJoined'
        | 'duplicatesReplaced'
        | 'remindersOmitted'
        | 'orphansKept'
        | 'orphansOmitted';
      count: number;
    }
  | { type: 'frequencyConverted'; times: number; dayCount: number; perWeek: number }
  | { type: 'periodTargetConverted'; amount: number; dayCount: number; perWeek: number }
  | { type: 'limitConverted' | 'targetRounded'; amount: number; target: number }
  | { type: 'periodLimitConverted'; amount: number; dayCount: number; target: number }
  | { type: 'scaled'; factor: number }
  | { type: 'columnsIgnored'; columns: string };

interface HabitDetails {
  /** The name as the file spells it, before shortening. */
  sourceName: string;
  adjustments: Adjustment[];
}

/** What every importer produces: valid records, with at most one for each key. */
export interface ImportedFile {
  source: ImportSource;
  exportedAt: string | null;
  part: FilePart | null;
  records: RecordSet;
  detailsByHabitId: Map<string, HabitDetails>;
  /** Adjustments that concern no single habit. */
  adjustments: Adjustment[];
}

export type DateOrder = 'dayFirst' | 'monthFirst';

export interface ImportOptions {
  today: DayIndex;
  timeZone: string;
  limits: FileLimits;
  /** The user's answer, for a table whose dates do not reveal their order. */
  dateOrder?: DateOrder;
}

export interface ImportContext extends ImportOptions {
  yieldToUi(): Promise<void>;
}

type CountedAdjustment = Extract<Adjustment, { count: number }>;

/** Returns the adjustments of the types whose count is above 0. */
export function listCountedAdjustments(
  counts: Partial<Record<CountedAdjustment['type'], number>>,
): Adjustment[] {
  return Object.entries(counts)
    .map(([type, count]) => ({ type, count }) as CountedAdjustment)
    .filter(({ count }) => count > 0);
}
