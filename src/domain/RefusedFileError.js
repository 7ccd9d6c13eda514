/** A file whose content or size the app does not accept. `reason` selects the user's message. */
export class RefusedFileError extends Error {
  /**
   * @param {'noTrack'|'tooLarge'|'tooMuchOtherData'|'notBackup'|'damagedBackup'|
   *   'newerBackup'|'notUnpacked'} reason
   * @param {string} message
   * @param {{cause: Error}} [options]
   */
  constructor(reason, message, options) {
    super(message, options);
    this.name = 'RefusedFileError';
    this.reason = reason;
  }
}

/** Returns the `reason` of a `RefusedFileError`, and 'failed' for any other error. */
export function getFailureReason(error) {
  return error instanceof RefusedFileError ? error.reason : 'failed';
}
