export const rivals = {
  title: 'Rivals',
  one: 'Rival',
  add: 'Add rival',
  edit: 'Edit rival',
  notes: 'Scouting notes',
  notesPlaceholder: 'Strengths and weaknesses',
  editNotes: 'Edit notes',
  noNotes: 'No notes yet.',
  headToHead: 'Head-to-head',
  winRate: '%{rate} won',
  lastMeeting: 'Last meeting',
  bestRun: 'Your best run',
  breakAndRuns: 'Your break-and-runs',
  noMatches: 'Matches against %{name} will be listed here.',
  emptyTitle: 'No rivals yet',
  emptyMessage: 'Add one here, or name one when you log a match.',

  noneFound: 'No rival has that name.',
  mergeWith: 'Merge with %{into}',
  mergeTitle: 'Merge %{from} into %{into}?',
  mergeMessage:
    'All matches against %{from} move to %{into}, who keeps both sets of notes. This cannot be undone.',
  mergeConfirm: 'Merge rivals',
  mergeTooLong:
    'To merge, shorten these notes until both sets fit in %{#max} characters.',
  deleteTitle: 'Delete %{name}?',
  deleteMessage:
    'Their notes are deleted. Matches that you keep will show “Unknown opponent”.',
  deleteUnplayedMessage: 'Their notes are deleted too.',
  deleteConfirm: 'Delete rival',
  keepMatches: 'Keep matches',
  deleteMatches: {one: 'Delete 1 match', other: 'Delete %{#count} matches'},
};
