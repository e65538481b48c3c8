type BackupErrorCode =
  | 'notWritten'
  | 'noSpace'
  | 'tooLarge'
  | 'unreadable'
  | 'notZip'
  | 'notBackup'
  | 'encrypted'
  | 'unknownCompression'
  | 'newerVersion'
  | 'corrupt';

interface BackupErrorDetails {
  /** The archive entry at fault. */
  path?: string;
  /** For `noSpace`. */
  missingBytes?: number;
  cause?: unknown;
}

export class BackupError extends Error {
  readonly code: BackupErrorCode;
  readonly details: BackupErrorDetails;

  constructor(code: BackupErrorCode, details: BackupErrorDetails = {}) {
    super(
      `backup or restore stopped with code ${code}${details.path ? ` at ${details.path}` : ''}`,
    );
    this.name = 'BackupError';
    this.code = code;
    this.details = details;
  }
}
