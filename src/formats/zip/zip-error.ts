type ZipErrorReason = 'truncated' | 'checksumMismatch' | 'unsupportedZip';

/** The reader of each file format converts this to a `Refusal` in its own words. */
export class ZipError extends Error {
  readonly reason: ZipErrorReason;

  constructor(reason: ZipErrorReason) {
    super(`Reading the ZIP archive failed with reason "${reason}".`);
    this.name = 'ZipError';
    this.reason = reason;
  }
}
