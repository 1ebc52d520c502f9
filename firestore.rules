rules_version = '2';

// The field checks mirror src/domain/records.ts. Reading a missing field is an error, which denies
// the request, so hasOnly() together with one check per field requires exactly those keys.
service cloud.firestore {
  match /databases/{database}/documents {
    function isOwner(uid) {
      return request.auth != null && request.auth.uid == uid;
    }

    // The only document lookup. It is the same for every write of a batch, so it counts once.
    // accountGeneration differs for a session from before the account was deleted and linked again.
    function isEntitled(uid) {
      let entitlement = get(/databases/$(database)/documents/entitlements/$(uid)).data;
      return entitlement.status in ['trial', 'pro', 'lifetime', 'grandfathered']
        && (entitlement.expiresAt == null || entitlement.expiresAt > request.time)
        && entitlement.accountGeneration == request.auth.token.accountGeneration;
    }

    function isLaterVersion(record) {
      return resource == null
        || (record.updatedAt > resource.data.updatedAt && !('isPurged' in resource.data));
    }

    function canWrite(uid, record) {
      return isOwner(uid)
        && isId(record.id)
        && isTimestamp(record.updatedAt)
        && record.serverUpdatedAt == request.time
        && isLaterVersion(record)
        && isEntitled(uid);
    }

    function isId(value) {
      return value.matches('[0-9a-fA-F]{8}(-[0-9a-fA-F]{4}){3}-[0-9a-fA-F]{12}');
    }

    function isDate(value) {
      return value.matches('(19|20|21)[0-9]{2}-(0[1-9]|1[0-2])-(0[1-9]|[12][0-9]|3[01])');
    }

    function isTimestamp(value) {
      return value.matches('[0-9]{4}-(0[1-9]|1[0-2])-(0[1-9]|[12][0-9]|3[01])T([01][0-9]|2[0-3])(:[0-5][0-9]){2}[.][0-9]{3}Z');
    }

    function isIntegerInRange(value, min, max) {
      return value is int && value >= min && value <= max;
    }

    function isList(value, maxLength) {
      return value is list && value.size() <= maxLength;
    }

    function hasValidGoal(habit) {
      let maxTargets = {'once': 1, 'count': 999, 'minutes': 1440};
      return isIntegerInRange(habit.target, 1, maxTargets[habit.goalType])
        && (habit.rescueTarget == null || isIntegerInRange(habit.rescueTarget, 1, habit.target))
        && habit.scheduleType in ['daily', 'weekdays', 'perWeek']
        && isList(habit.weekdays, 7)
        && habit.weekdays.hasOnly([0, 1, 2, 3, 4, 5, 6])
        && (habit.scheduleType != 'weekdays' || habit.weekdays.size() > 0)
        && isIntegerInRange(habit.perWeek, 1, 6);
    }

    // Text lengths use patterns, because they count code points as the app does.
    function isValidHabit(habit, documentId) {
      return habit.keys().hasOnly([
          'id', 'name', 'mode', 'colour', 'icon', 'unit', 'goalType', 'target', 'scheduleType',
          'weekdays', 'perWeek', 'rescueTarget', 'startDate', 'sortOrder', 'archived', 'pauses',
          'goalHistory', 'createdAt', 'updatedAt', 'deletedAt', 'serverUpdatedAt'
        ])
        && documentId == habit.id
        && habit.name.matches('(?s).{1,40}')
        && habit.mode in ['build', 'quit']
        && habit.colour.matches('#[0-9a-fA-F]{6}')
        && (habit.icon == null || habit.icon.matches('(?s).{1,60}'))
        && (habit.unit == null || habit.unit.matches('(?s).{1,20}'))
        && hasValidGoal(habit)
        && isDate(habit.startDate)
        && habit.sortOrder is int
        && habit.archived is bool
        && isList(habit.pauses, 2000)
        && isList(habit.goalHistory, 2000)
        && isTimestamp(habit.createdAt)
        && (habit.deletedAt == null || isTimestamp(habit.deletedAt));
    }

    function hasDayKey(record, documentId) {
      return isId(record.habitId)
        && isDate(record.date)
        && documentId == record.habitId + '_' + record.date;
    }

    function isValidEntry(entry, documentId) {
      return entry.keys().hasOnly([
          'id', 'habitId', 'date', 'value', 'rescued', 'skipped', 'updatedAt', 'serverUpdatedAt'
        ])
        && hasDayKey(entry, documentId)
        && isIntegerInRange(entry.value, 0, 99999)
        && entry.rescued is bool
        && entry.skipped is bool;
    }

    function isValidNote(note, documentId) {
      return note.keys().hasOnly(['id', 'habitId', 'date', 'text', 'updatedAt', 'serverUpdatedAt'])
        && hasDayKey(note, documentId)
        && note.text.matches('(?s).{0,1000}');
    }

    function isValidReminder(reminder, documentId) {
      return reminder.keys().hasOnly([
          'id', 'habitId', 'time', 'updatedAt', 'deletedAt', 'serverUpdatedAt'
        ])
        && documentId == reminder.id
        && isId(reminder.habitId)
        && reminder.time.matches('([01][0-9]|2[0-3]):[0-5][0-9]')
        && (reminder.deletedAt == null || isTimestamp(reminder.deletedAt));
    }

    match /users/{uid} {
      match /habits/{documentId} {
        allow read: if isOwner(uid);
        allow create, update: if canWrite(uid, request.resource.data)
          && isValidHabit(request.resource.data, documentId);
      }

      match /entries/{documentId} {
        allow read: if isOwner(uid);
        allow create, update: if canWrite(uid, request.resource.data)
          && isValidEntry(request.resource.data, documentId);
      }

      match /notes/{documentId} {
        allow read: if isOwner(uid);
        allow create, update: if canWrite(uid, request.resource.data)
          && isValidNote(request.resource.data, documentId);
      }

      match /reminders/{documentId} {
        allow read: if isOwner(uid);
        allow create, update: if canWrite(uid, request.resource.data)
          && isValidReminder(request.resource.data, documentId);
      }
    }

    match /entitlements/{uid} {
      allow get: if isOwner(uid);
    }

    // Everything else is denied: deletes, users/{uid} itself, pendingPurges and purchases.
  }
}
