export const notifications = {
  channelName: 'Vow reminders',
  held: 'Held',
  slipped: 'Slipped',
  allHeld: 'Held all',
} as const;

export const reminderNotices = {
  savedHeld: 'Saved as held.',
  savedSlipped: 'Saved as slipped. Your held days stay yours.',
  alreadyAnswered:
    'That day already has a different answer, so it was kept. You can change it in Vowfire.',
  outsideAnswerWindow:
    'Only today and yesterday can be answered, so nothing changed. Silence is never a slip.',
  vowNotFound: 'That vow is no longer here, so nothing was saved.',
  storageFailed: 'Your answer could not be saved. Please answer again in Vowfire.',
} as const;
