/** Returns `content` as bytes. A string is encoded as UTF-8. */
export function encodeContent(content) {
  return typeof content === 'string' ? new TextEncoder().encode(content) : new Uint8Array(content);
}

/** Decodes UTF-8. A byte order mark is kept, as the phone's file library keeps it. */
export function decodeText(bytes) {
  return new TextDecoder('utf-8', {ignoreBOM: true}).decode(bytes);
}
