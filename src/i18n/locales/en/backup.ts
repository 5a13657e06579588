export const backup = {
  exportData: 'Export data',
  importData: 'Import data',
  importTitle: 'Import this backup?',
  exportedOn: 'Exported {{date}}',
  vows: 'Vows',
  answers: 'Answered days',
  journalLines: 'Journal lines',
  cravingSessions: 'Craving sessions',
  mergeNote:
    'It is merged with what is on this phone. Where the two differ, the newer one is kept. No vow is removed.',
  skippedTitle_one: '{{count}} unreadable record will be skipped',
  skippedTitle_other: '{{count}} unreadable records will be skipped',
  skippedBody: 'The app could not read this data when the file was exported.',
  import: 'Import',
  imported: 'Backup imported.',
  refusedTitle: 'This file cannot be imported',
  nothingChanged: 'Nothing on this phone was changed.',
  invalidField: 'The file has a missing or invalid value at “{{path}}”.',
  fileErrors: {
    tooLarge: 'The file is larger than 50 MB, which no Vowfire export is.',
    unreadable: 'The file could not be opened. If it is in cloud storage, download it first.',
    notAnExport: 'It is not a Vowfire export.',
    incomplete: 'The file is cut off or damaged. Try another copy of it.',
    newerVersion: 'It comes from a newer version of Vowfire. Update the app, then try again.',
    duplicateVow: 'The file is inconsistent: it lists the same vow twice.',
    tooManySessions: 'The file is inconsistent: one vow has more than 5,000 craving sessions.',
    missingTitle: 'The file is inconsistent: one of its own vows has no name.',
    unknownVow: 'The file is inconsistent: it has entries for a vow that it does not contain.',
    duplicateDate: 'The file is inconsistent: a vow has two entries for the same day.',
    dateOutsideTerm: 'The file is inconsistent: a vow has an entry outside its term.',
  },
  mergeErrors: {
    scheduleConflict:
      'A vow in this file has different dates from its copy on this phone, and their days do not fit together. Nothing was changed.',
    storageFailed:
      'Not all of it could be saved. Free some space and import again; nothing will be doubled.',
  },
} as const;
