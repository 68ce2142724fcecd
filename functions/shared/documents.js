function isTimestamp(value) {
  return typeof value?.toMillis === 'function';
}

/** Replaces each top-level Timestamp field `x` with `xMs`, so that the result survives JSON. */
export function convertTimestamps(data) {
  return Object.fromEntries(
    Object.entries(data).map(([field, value]) =>
      isTimestamp(value) ? [`${field}Ms`, value.toMillis()] : [field, value],
    ),
  );
}

/** Converts an existing document snapshot of the client or the admin SDK to a plain object. */
export function toModel(snapshot) {
  // The option gives a pending serverTimestamp() a value on the client. The admin SDK ignores it.
  return { id: snapshot.id, ...convertTimestamps(snapshot.data({ serverTimestamps: 'estimate' })) };
}

/** Returns the ID of a follow, a block or a saved event. */
export function getMemberDocumentId(userId, targetId) {
  return `${userId}_${targetId}`;
}
