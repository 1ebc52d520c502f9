import { v5 as createUuidV5 } from 'uuid';

/** Part of the stored format: changing it would make a second import duplicate every habit. */
const ID_NAMESPACE = '7c1f5a52-3b0e-4d6a-9a57-52e1c8d4b9f3';

/** Returns the UUID v5 of `name`, which is the same on every device. */
export function deriveId(name: string): string {
  return createUuidV5(name, ID_NAMESPACE);
}

/** Returns the id under which a habit lives on after the cloud purged `habitId`. */
export function resolveHabitId(habitId: string, purgedHabitIds: ReadonlySet<string>): string {
  return purgedHabitIds.has(habitId) ? resolveHabitId(deriveId(habitId), purgedHabitIds) : habitId;
}
