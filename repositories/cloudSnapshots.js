export const toDocument = snapshot => {
  const { syncedAt, ...document } = snapshot.data();
  return document;
};

export const getSyncedAt = snapshot =>
  Math.floor(snapshot.get('syncedAt').toMillis());
