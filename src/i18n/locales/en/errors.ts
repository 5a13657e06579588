/** The message of each error code that a handler returns. */
export const errors = {
  storageFailed:
    'That could not be saved, so nothing changed. Check your free space and try again.',
  vowNotFound: 'This vow is no longer here.',
  vowLimitReached: 'You have reached your vow limit. Finish or delete a vow first.',
  vowEnded: 'This vow has ended and can no longer be edited.',
  plusRequired: 'This needs Vowfire Plus.',
  titleRequired: 'Give your vow a name.',
  titleTooLong: 'Keep the name to 60 characters.',
  reasonTooLong: 'Keep the reason to 200 characters.',
  startDateUnavailable: 'The date has changed. Choose today or tomorrow.',
  startDateLocked: 'The start date can no longer change.',
  termLocked: 'The term can no longer change.',
  resultRequired: 'Choose Held or Slipped first.',
  journalTooLong: 'Keep the line to 280 characters.',
  outsideAnswerWindow: 'This day can no longer be changed. Only today and yesterday can.',
  cravingNotFinished: 'The three minutes are not over yet.',
  extraReminderLimit: 'Six extra reminders is the most you can have.',
  duplicateReminder: 'You already have a reminder at that time.',
  exportFailed: 'The export could not be created. Check your free space and try again.',
  deleteFailed: 'Not everything could be deleted. Please try again.',
} as const;

export type ErrorCode = keyof typeof errors;
