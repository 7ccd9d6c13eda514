const objectUrlsByBytes = new WeakMap();

/** Returns an object URL for `bytes`, the same one on every call. */
export function getObjectUrl(bytes) {
  if (!objectUrlsByBytes.has(bytes)) {
    objectUrlsByBytes.set(bytes, URL.createObjectURL(new Blob([bytes])));
  }
  return objectUrlsByBytes.get(bytes);
}
