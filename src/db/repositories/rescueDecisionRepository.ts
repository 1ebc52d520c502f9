import type { DayIndex } from '../../domain/calendar';
import type { DayRescueDecision, RescueDecision } from '../../domain/rescue';
import type { SqlConnection } from '../sqlConnection';

export interface RescueDecisionRepository {
  find(habitId: string, day: DayIndex): Promise<RescueDecision | undefined>;
  listAll(): Promise<DayRescueDecision[]>;
  save(decision: DayRescueDecision): Promise<void>;
  removeByHabit(habitId: string): Promise<void>;
}

export function createRescueDecisionRepository(
  connection: SqlConnection,
): RescueDecisionRepository {
  return {
    async find(habitId, day) {
      const [row] = await connection.query<{ decision: RescueDecision }>(
        'SELECT decision FROM rescue_decisions WHERE habit_id = ? AND day_index = ?',
        [habitId, day],
      );
      return row?.decision;
    },
    listAll: () =>
      connection.query(
        'SELECT habit_id AS habitId, day_index AS day, decision FROM rescue_decisions',
      ),
    save: ({ habitId, day, decision }) =>
      connection.run('INSERT OR REPLACE INTO rescue_decisions VALUES (?, ?, ?)', [
        habitId,
        day,
        decision,
      ]),
    removeByHabit: (habitId) =>
      connection.run('DELETE FROM rescue_decisions WHERE habit_id = ?', [habitId]),
  };
}
