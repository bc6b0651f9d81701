export const READ_MESSAGES = {
  progressLabel: 'Reading the file',
  failureTitle: 'This file can’t be imported',
};

export const IMPORT_MESSAGES = { progressLabel: 'Importing', failureTitle: 'Nothing was imported' };

export const UNDO_MESSAGES = {
  progressLabel: 'Undoing the import',
  failureTitle: 'The import wasn’t undone',
  successMessage: 'Import undone',
};
