/** The data of the records of `type` that are persisted. */
export function getStoredRecords({ keyValueStore }, type) {
  return [...keyValueStore.disk]
    .filter(([key]) => key.startsWith(`${type}:`))
    .map(([, value]) => JSON.parse(value).data);
}

export function getFilePaths({ mediaStore }) {
  return [...mediaStore.files.keys()];
}
