import type { Habit } from '../../domain/records';
import type { SqlConnection } from '../sqlConnection';
import { createRecordRepository, type RecordRepository } from './recordRepository';

export type HabitRepository = RecordRepository<Habit, Pick<Habit, 'id'>>;

function toRow(habit: Habit) {
  return {
    id: habit.id,
    name: habit.name,
    mode: habit.mode,
    colour: habit.colour,
    icon: habit.icon,
    unit: habit.unit,
    goal_type: habit.goalType,
    target: habit.target,
    schedule_type: habit.scheduleType,
    weekdays: JSON.stringify(habit.weekdays),
    per_week: habit.perWeek,
    rescue_target: habit.rescueTarget,
    start_date: habit.startDate,
    sort_order: habit.sortOrder,
    archived: Number(habit.archived),
    pauses: JSON.stringify(habit.pauses),
    goal_history: JSON.stringify(habit.goalHistory),
    created_at: habit.createdAt,
    updated_at: habit.updatedAt,
    deleted_at: habit.deletedAt,
  };
}

function fromRow(row: ReturnType<typeof toRow>): Habit {
  return {
    id: row.id,
    name: row.name,
    mode: row.mode,
    colour: row.colour,
    icon: row.icon,
    unit: row.unit,
    goalType: row.goal_type,
    target: row.target,
    scheduleType: row.schedule_type,
    weekdays: JSON.parse(row.weekdays) as Habit['weekdays'],
    perWeek: row.per_week,
    rescueTarget: row.rescue_target,
    startDate: row.start_date,
    sortOrder: row.sort_order,
    archived: row.archived === 1,
    pauses: JSON.parse(row.pauses) as Habit['pauses'],
    goalHistory: JSON.parse(row.goal_history) as Habit['goalHistory'],
    createdAt: row.created_at,
    updatedAt: row.updated_at,
    deletedAt: row.deleted_at,
  };
}

export function createHabitRepository(connection: SqlConnection): HabitRepository {
  return createRecordRepository(connection, {
    tableName: 'habits',
    keyPrefixColumns: [],
    keyColumn: 'id',
    habitIdColumn: 'id',
    columns: [
      'id',
      'name',
      'mode',
      'colour',
      'icon',
      'unit',
      'goal_type',
      'target',
      'schedule_type',
      'weekdays',
      'per_week',
      'rescue_target',
      'start_date',
      'sort_order',
      'archived',
      'pauses',
      'goal_history',
      'created_at',
      'updated_at',
      'deleted_at',
    ],
    toKeyPrefix: () => [],
    toKeyValue: ({ id }: Pick<Habit, 'id'>) => id,
    toRow,
    fromRow,
  });
}
