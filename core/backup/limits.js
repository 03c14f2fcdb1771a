const MB = 1_000_000;

export const MAX_FILE_BYTES = 1000 * MB;
export const MAX_LINE_LENGTH = 16 * MB;
/** One item is in memory at a time. This is two weeks of recording without a stop. */
export const MAX_ITEM_LENGTH = 128 * MB;
/** The records of all items stay in memory, until they are stored in one write. */
export const MAX_RECORDS_LENGTH = 64 * MB;

const MESSAGES = {
  empty: 'This file is empty. If it is in a cloud drive, download it first.',
  foreign: 'This file is not a Tarnway backup. Choose one whose name ends in .tarnway.',
  newer: 'This backup was made by a newer version of Tarnway. Update the app, and try again.',
  cutOff: 'This backup is cut off. Copy or download the whole file, and try again.',
  damaged: 'This backup is damaged or incomplete. Try another copy of it.',
  fileTooLarge: 'A backup can be at most 1 GB.',
  itemTooLarge: 'One item is too large for a backup.',
  tooManyItems: 'There are too many items for one backup.',
};

/** A refusal, in words for the user. */
export class BackupError extends Error {
  /** @param {keyof MESSAGES} code */
  constructor(code) {
    super(MESSAGES[code]);
    this.name = 'BackupError';
    this.code = code;
  }
}
