/**
 * Creates the device's persistent storage: named buckets of key-value pairs.
 *
 * @param {object} [options]
 * @param {Array} [options.entries] Initial `[[bucketName, key], value]` pairs.
 * @param {(address: string[], value: *) => void} [options.onChange] `value` is undefined on delete.
 */
export function createMemoryStorage({entries = [], onChange = () => {}} = {}) {
  const valuesByBucket = new Map();

  function getValues(bucketName) {
    if (!valuesByBucket.has(bucketName)) {
      valuesByBucket.set(bucketName, new Map());
    }
    return valuesByBucket.get(bucketName);
  }

  function getBucket(bucketName) {
    const values = getValues(bucketName);
    return {
      get: key => values.get(key),
      has: key => values.has(key),
      keys: () => [...values.keys()],
      set(key, value) {
        values.set(key, value);
        onChange([bucketName, key], value);
      },
      delete(key) {
        values.delete(key);
        onChange([bucketName, key], undefined);
      },
    };
  }

  for (const [[bucketName, key], value] of entries) {
    getValues(bucketName).set(key, value);
  }
  return {getBucket, flush: async () => {}};
}
