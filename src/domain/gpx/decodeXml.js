import {TextDecoder} from '@exodus/bytes/encoding.js';
import {getEncoding} from 'encoding-sniffer/sniffer';

const CHUNK_SIZE_BYTES = 64 * 1024;

/**
 * Decodes an XML file in the encoding that its byte order mark or its declaration names.
 *
 * @param {number} sizeBytes
 * @param {(range: {offset: number, length: number}) => Promise<Uint8Array>} readBytes
 * @param {(fraction: number) => Promise<void>|void} onProgress Awaited after each chunk.
 * @returns {Promise<string>}
 */
export async function decodeXml(sizeBytes, readBytes, onProgress) {
  let decoder = null;
  const parts = [];
  for (let offset = 0; offset < sizeBytes; offset += CHUNK_SIZE_BYTES) {
    const end = Math.min(offset + CHUNK_SIZE_BYTES, sizeBytes);
    const bytes = await readBytes({offset, length: end - offset});
    decoder ??= new TextDecoder(getEncoding(bytes, {defaultEncoding: 'utf-8'}));
    parts.push(decoder.decode(bytes, {stream: end < sizeBytes}));
    await onProgress(end / sizeBytes);
  }
  return parts.join('');
}
