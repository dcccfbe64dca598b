rules_version = '2';

// Whatever is not allowed below is denied. That includes users/{uid} itself,
// any other collection, and every hard delete.
service cloud.firestore {
  match /databases/{database}/documents {
    function isOwner(uid) {
      return request.auth != null && request.auth.uid == uid;
    }

    // Values

    function isIntIn(value, min, max) {
      return value is int && value >= min && value <= max;
    }

    function isMillis(value) {
      return isIntIn(value, 0, 8640000000000000);
    }

    // size() counts UTF-16 units, so a limit in code points is doubled.
    function isText(value, maxSize) {
      return value is string && value.size() > 0 && value.size() <= maxSize;
    }

    function isUuid(value) {
      return value is string && value.matches('[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}');
    }

    function isDate(value) {
      return value is string
        && value.matches('(19|2[0-9])[0-9]{2}-(0[1-9]|1[0-2])-(0[1-9]|[12][0-9]|3[01])');
    }

    function isTimeOfDay(value) {
      return value is string && value.matches('([01][0-9]|2[0-3]):[0-5][0-9]');
    }

    function isSubset(value, allowed) {
      return value is list && value.size() <= allowed.size() && value.hasOnly(allowed);
    }

    function isWeekdays(value) {
      return isSubset(value, [0, 1, 2, 3, 4, 5, 6]);
    }

    // Rules have no loops, so this checks four items from `start`.
    function hasIntsFrom(items, start) {
      return items.size() <= start
        || (items[start] is int
          && (items.size() <= start + 1 || items[start + 1] is int)
          && (items.size() <= start + 2 || items[start + 2] is int)
          && (items.size() <= start + 3 || items[start + 3] is int));
    }

    function isPauseTimes(value) {
      return value is list && value.size() <= 16
        && hasIntsFrom(value, 0) && hasIntsFrom(value, 4)
        && hasIntsFrom(value, 8) && hasIntsFrom(value, 12);
    }

    // Documents. Reading a missing field is an error, so every field is required.

    function isDocument(data, uid, id, fields) {
      return data.keys().hasOnly(fields.concat(['id', 'userId', 'updatedAt', 'deleted', 'syncedAt']))
        && isUuid(id)
        && data.id == id
        && data.userId == uid
        && isMillis(data.updatedAt)
        && data.deleted is bool
        && data.syncedAt == request.time;
    }

    function isHabit(data, uid, id) {
      return isDocument(data, uid, id, [
          'name', 'emoji', 'kind', 'color', 'tinted', 'goalCount', 'goalPeriod', 'templateId',
          'startDate', 'reminderTime', 'reminderWeekdays', 'archived', 'pauseTimes', 'createdAt'
        ])
        && isText(data.name, 120)
        && isText(data.emoji, 32)
        && data.kind in ['build', 'break']
        && data.color is string && data.color.matches('#[0-9A-F]{6}')
        && data.tinted is bool
        && data.goalPeriod in ['week', 'month']
        && isIntIn(data.goalCount, 1, data.goalPeriod == 'week' ? 7 : 31)
        && (data.templateId == null || isText(data.templateId, 120))
        && isDate(data.startDate)
        && (data.reminderTime == null || isTimeOfDay(data.reminderTime))
        && isWeekdays(data.reminderWeekdays)
        && data.archived is bool
        && isPauseTimes(data.pauseTimes)
        && isMillis(data.createdAt);
    }

    function isEntry(data, uid, id) {
      return isDocument(data, uid, id, [
          'habitId', 'date', 'completed', 'rest', 'source', 'workoutRef', 'ruleId', 'dueAt',
          'completionStamp', 'note', 'noteFromWorkout', 'noteStamp', 'effort', 'effortStamp',
          'autoUndone'
        ])
        && isUuid(data.habitId)
        && isDate(data.date)
        && data.completed is bool
        && data.rest is bool
        && data.source in ['manual', 'time', 'workout', 'shortcut']
        && (data.workoutRef == null || isText(data.workoutRef, 256))
        && (data.ruleId == null || isUuid(data.ruleId))
        && (data.dueAt == null || isMillis(data.dueAt))
        && isMillis(data.completionStamp)
        && (data.note == null || isText(data.note, 280))
        && data.noteFromWorkout is bool
        && isMillis(data.noteStamp)
        && data.effort in [null, 'atomic', 'easy', 'moderate', 'hard', 'impossible']
        && isMillis(data.effortStamp)
        && data.autoUndone is bool;
    }

    function isRule(data, uid, id) {
      return isDocument(data, uid, id, [
          'habitId', 'type', 'timeOfDay', 'weekdays', 'workoutTypes', 'minMinutes', 'actionName',
          'token', 'active', 'awaitsPermission', 'activeSince', 'pauseTimes', 'lastFiredDate',
          'createdAt'
        ])
        && isUuid(data.habitId)
        && data.type in ['time', 'workout', 'shortcut']
        && (data.type == 'time' ? isTimeOfDay(data.timeOfDay) : data.timeOfDay == null)
        && isWeekdays(data.weekdays)
        && isSubset(data.workoutTypes, [
          'running', 'walking', 'cycling', 'swimming', 'hiking', 'strength', 'yoga', 'pilates',
          'hiit', 'rowing', 'dance', 'other'
        ])
        && (data.minMinutes == null || isIntIn(data.minMinutes, 0, 600))
        && (data.actionName == null || isText(data.actionName, 60))
        && (data.token == null || isText(data.token, 64))
        && data.active is bool
        && data.awaitsPermission is bool
        && isMillis(data.activeSince)
        && isPauseTimes(data.pauseTimes)
        && (data.lastFiredDate == null || isDate(data.lastFiredDate))
        && isMillis(data.createdAt);
    }

    function isChallenge(data, uid, id) {
      return isDocument(data, uid, id, [
          'habitId', 'kind', 'target', 'startDate', 'windowDays', 'status', 'finishedAt', 'createdAt'
        ])
        && isUuid(data.habitId)
        && data.kind in ['build', 'break']
        && isIntIn(data.windowDays, 7, 90)
        && isIntIn(data.target, 1, data.windowDays)
        && isDate(data.startDate)
        && data.status in ['active', 'gold', 'silver', 'bronze', 'ended']
        && (data.finishedAt == null || isMillis(data.finishedAt))
        && isMillis(data.createdAt);
    }

    // Order of writes

    // On a tie the stored value stays. Repeating a write is allowed.
    function isNewerOrSame(stamp, changedFields) {
      return request.resource.data[stamp] > resource.data[stamp] || changedFields.size() == 0;
    }

    function getChangedFields() {
      return request.resource.data.diff(resource.data).affectedKeys();
    }

    // Deletion is final, and wins whatever its stamp.
    function isCurrentRecord() {
      let changedFields = getChangedFields().difference(['syncedAt'].toSet());
      return resource.data.deleted
        ? changedFields.size() == 0
        : request.resource.data.deleted || isNewerOrSame('updatedAt', changedFields);
    }

    function isCurrentEntry() {
      let changed = getChangedFields();
      return isNewerOrSame('completionStamp', changed.intersection([
          'completed', 'rest', 'source', 'workoutRef', 'ruleId', 'dueAt', 'completionStamp'
        ].toSet()))
        && isNewerOrSame('noteStamp', changed.intersection(['note', 'noteFromWorkout', 'noteStamp'].toSet()))
        && isNewerOrSame('effortStamp', changed.intersection(['effort', 'effortStamp'].toSet()))
        && (request.resource.data.autoUndone || !resource.data.autoUndone);
    }

    // Access

    function canAccess(uid) {
      return isOwner(uid) && !exists(/databases/$(database)/documents/deletedUsers/$(uid));
    }

    match /deletedUsers/{uid} {
      allow get: if isOwner(uid);
    }

    match /users/{uid}/habits/{id} {
      allow read: if canAccess(uid);
      allow create: if canAccess(uid) && isHabit(request.resource.data, uid, id);
      allow update: if canAccess(uid) && isHabit(request.resource.data, uid, id) && isCurrentRecord();
    }

    match /users/{uid}/entries/{id} {
      allow read: if canAccess(uid);
      allow create: if canAccess(uid) && isEntry(request.resource.data, uid, id);
      allow update: if canAccess(uid) && isEntry(request.resource.data, uid, id) && isCurrentEntry();
    }

    match /users/{uid}/rules/{id} {
      allow read: if canAccess(uid);
      allow create: if canAccess(uid) && isRule(request.resource.data, uid, id);
      allow update: if canAccess(uid) && isRule(request.resource.data, uid, id) && isCurrentRecord();
    }

    match /users/{uid}/challenges/{id} {
      allow read: if canAccess(uid);
      allow create: if canAccess(uid) && isChallenge(request.resource.data, uid, id);
      allow update: if canAccess(uid) && isChallenge(request.resource.data, uid, id) && isCurrentRecord();
    }
  }
}
