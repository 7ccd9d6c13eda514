import {RefusedFileError} from '../RefusedFileError';

export const MAX_GPX_SIZE_MB = 10;
const MAX_GPX_SIZE_BYTES = MAX_GPX_SIZE_MB * 1024 * 1024;

/** Throws a `RefusedFileError` if a file of `sizeBytes` is too large to import. */
export function assertGpxSize(sizeBytes) {
  if (sizeBytes > MAX_GPX_SIZE_BYTES) {
    throw new RefusedFileError(
      'tooLarge',
      `sizeBytes is ${sizeBytes}; the limit is ${MAX_GPX_SIZE_BYTES}.`,
    );
  }
}
