import type { DayProgress } from '../../../domain/dayProgress';
import type { EntryEdit } from '../../../domain/entryEdits';
import type { Habit } from '../../../domain/records';

export interface DayControlProps {
  habit: Habit;
  progress: DayProgress;
  onEdit(edit: EntryEdit): void;
}
