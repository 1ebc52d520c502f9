import {
  type AnyRecord,
  COLLECTION_NAMES,
  getRecordKey,
  type RecordSet,
} from '../../../src/domain/records';

interface Version {
  deviceIndex: number;
  record: AnyRecord;
}

export function getHabitId(record: AnyRecord) {
  return 'habitId' in record ? record.habitId : record.id;
}

/** Returns the records by `collection/key`. */
export function indexRecords(records: RecordSet) {
  return new Map<string, AnyRecord>(
    COLLECTION_NAMES.flatMap((name) =>
      records[name].map((record) => [`${name}/${getRecordKey(record)}`, record] as const),
    ),
  );
}

/** Every version that a device has written, kept apart from sync as the oracle of the outcome. */
export function createVersionLog() {
  const versionsByPath = new Map<string, Version[]>();

  return {
    add(deviceIndex: number, records: RecordSet) {
      for (const [path, record] of indexRecords(records)) {
        versionsByPath.set(path, [...(versionsByPath.get(path) ?? []), { deviceIndex, record }]);
      }
    },
    /** Removes a device's versions of records that it purged before it had uploaded them. */
    discard(deviceIndex: number, paths: string[]) {
      for (const path of paths) {
        const versions = versionsByPath.get(path) ?? [];
        versionsByPath.set(
          path,
          versions.filter((version) => version.deviceIndex !== deviceIndex),
        );
      }
    },
    /** Returns the paths at which `records` lack the latest version, ignoring `purgedHabitIds`. */
    listStalePaths(records: RecordSet, purgedHabitIds: Set<string>) {
      const finalRecords = indexRecords(records);
      const isStale = (path: string, { record }: Version) =>
        !purgedHabitIds.has(getHabitId(record)) &&
        record.updatedAt > (finalRecords.get(path)?.updatedAt ?? '');
      return [...versionsByPath]
        .filter(([path, versions]) => versions.some((version) => isStale(path, version)))
        .map(([path]) => path);
    },
  };
}
