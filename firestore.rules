rules_version = '2';

// Anything that no rule allows is denied, `subscriptions/{id}` included.
service cloud.firestore {
  match /databases/{database}/documents {
    function isOwner(uid) {
      return request.auth != null && request.auth.uid == uid;
    }

    // A deleted user's token stays valid for up to an hour, so each request checks the marker.
    function isActiveOwner(uid) {
      return isOwner(uid) && !exists(/databases/$(database)/documents/deletedAccounts/$(uid));
    }

    function isText(value, maxLength) {
      return value is string && value.size() <= maxLength;
    }

    function isList(value, maxLength) {
      return value is list && value.size() <= maxLength;
    }

    function isMap(value, keys) {
      return value is map && value.keys().hasOnly(keys);
    }

    // An enum value, a date or a time of day.
    function isCode(value) {
      return isText(value, 24);
    }

    function isOptionalCode(value) {
      return value == null || isCode(value);
    }

    function isOptionalInt(value) {
      return value == null || value is int;
    }

    function hasOnlyFields(data, fields) {
      return data.keys().hasOnly(fields.concat(['id', 'updatedAt', 'deletedAt', 'syncedAt']));
    }

    function isProfile(data) {
      return hasOnlyFields(data, ['sex', 'birthYear', 'division', 'teamType', 'raceDate',
          'targetSec', 'units', 'maxHeartRateBpm', 'trainingWeekdays'])
        && isCode(data.sex)
        && data.birthYear is int
        && isCode(data.division)
        && isOptionalCode(data.teamType)
        && isOptionalCode(data.raceDate)
        && isOptionalInt(data.targetSec)
        && isCode(data.units)
        && isOptionalInt(data.maxHeartRateBpm)
        && isList(data.trainingWeekdays, 7);
    }

    function isRace(data) {
      return hasOnlyFields(data, ['createdAt', 'date', 'name', 'division', 'teamType', 'raceType',
          'source', 'totalSec', 'targetSec', 'complete', 'segments'])
        && data.createdAt is int
        && isCode(data.date)
        && isText(data.name, 160)
        && isCode(data.division)
        && isOptionalCode(data.teamType)
        && isCode(data.raceType)
        && isCode(data.source)
        && data.totalSec is int
        && isOptionalInt(data.targetSec)
        && data.complete is bool
        && isList(data.segments, 24);
    }

    function isPacingPlan(data) {
      return hasOnlyFields(data, ['targetSec', 'division', 'teamType', 'segmentTargets',
          'assignedSegments', 'isTuned', 'sentToWatchAt'])
        && data.targetSec is int
        && isCode(data.division)
        && isOptionalCode(data.teamType)
        && isList(data.segmentTargets, 24)
        && isList(data.assignedSegments, 24)
        && data.isTuned is bool
        && isOptionalInt(data.sentToWatchAt);
    }

    function isTrainingPlan(data) {
      return hasOnlyFields(data, ['startDate', 'raceDate', 'trainingWeekdays', 'daysPerWeek',
          'builtAt', 'weeks', 'athlete', 'racesUpdatedAt'])
        && isCode(data.startDate)
        && isCode(data.raceDate)
        && isList(data.trainingWeekdays, 7)
        && data.daysPerWeek is int
        && data.builtAt is int
        && data.weeks is int
        && isMap(data.athlete, ['division', 'sex', 'racePaceSecPerKm', 'stationDurationsSec',
          'weakestStations', 'basis'])
        && data.racesUpdatedAt is int;
    }

    function isSession(data) {
      return hasOnlyFields(data, ['planId', 'date', 'type', 'steps', 'status', 'heartRateAvg',
          'source', 'result'])
        && (data.planId == null || isText(data.planId, 64))
        && isCode(data.date)
        && isCode(data.type)
        && isList(data.steps, 20)
        && isCode(data.status)
        && isOptionalInt(data.heartRateAvg)
        && isMap(data.get('source', {}), ['scheduleKey', 'athleteKey'])
        && isMap(data.get('result', {}), ['startedAt', 'durationSec', 'distanceM', 'raceId']);
    }

    function isReminder(data) {
      return hasOnlyFields(data, ['kind', 'time', 'enabled'])
        && isCode(data.kind)
        && isCode(data.time)
        && data.enabled is bool;
    }

    // `role` is the author of the message. It grants nothing, and takes no other value.
    function isCoachMessage(data) {
      return hasOnlyFields(data, ['role', 'text', 'createdAt', 'status', 'details'])
        && data.role in ['user', 'coach']
        && isText(data.text, 8000)
        && data.createdAt is int
        && isCode(data.status)
        && (data.details == null || isMap(data.details, ['boldPhrases', 'bars', 'source', 'author']));
    }

    function isRecord(collection, data) {
      return (collection == 'races' && isRace(data))
        || (collection == 'sessions' && isSession(data))
        || (collection == 'coachMessages' && isCoachMessage(data))
        || (collection == 'profiles' && isProfile(data))
        || (collection == 'pacingPlans' && isPacingPlan(data))
        || (collection == 'trainingPlans' && isTrainingPlan(data))
        || (collection == 'reminders' && isReminder(data));
    }

    function isTombstone(data) {
      return data.deletedAt is int && hasOnlyFields(data, []);
    }

    function isValidDocument(collection, id, data) {
      return data.id == id
        && isText(id, 64)
        && data.updatedAt is int
        && data.syncedAt == request.time
        && (data.deletedAt == null ? isRecord(collection, data) : isTombstone(data));
    }

    // An equal `updatedAt` passes, so that a write can be retried, unless it would undo a deletion.
    // Sessions are exempt: a done session beats the tombstone of a plan rebuild.
    function isNotStale(collection, data, stored) {
      return data.updatedAt > stored.updatedAt
        || (data.updatedAt == stored.updatedAt
          && (stored.deletedAt == null || data.deletedAt != null || collection == 'sessions'));
    }

    function isSyncedCollection(collection) {
      return collection in ['profiles', 'races', 'pacingPlans', 'trainingPlans', 'sessions',
        'reminders', 'coachMessages'];
    }

    // A client deletes a record by writing a tombstone. Only the server removes documents.
    match /users/{uid}/{collection}/{id} {
      allow read: if isActiveOwner(uid) && isSyncedCollection(collection);
      allow create, update: if isActiveOwner(uid)
        && isSyncedCollection(collection)
        && isValidDocument(collection, id, request.resource.data)
        && (resource == null || isNotStale(collection, request.resource.data, resource.data));
    }

    // The tier and the trial. Only the server writes them, after it has verified a purchase.
    match /entitlements/{uid} {
      allow get: if isActiveOwner(uid);
    }

    match /deletedAccounts/{uid} {
      allow get: if isOwner(uid);
    }
  }
}
