export const recovery = {
  unreadableTitle: 'Your history could not be opened',
  unreadableMessage:
    'The phone’s storage did not answer. Nothing has been changed or deleted. If this goes on, free some space or restart the phone.',
  newerTitle: 'Update the app',
  newerMessage:
    'Your history was saved by a newer version of this app. It has not been changed, and opens again once you update.',
  damagedTitle: 'Part of your history is damaged',
  damagedMessage:
    'You can go on with everything that is readable. The damaged part is kept aside, not deleted, and a backup file can fill the gap.',
  lost: 'Cannot be read: %{records}.',
  lostSettings: 'an unsaved match or a setting',
  salvaged:
    'The index of your history is damaged. It can be rebuilt from the records themselves.',
  salvagedInPart:
    'The index of your history is damaged, and some records cannot be read. It can be rebuilt from the rest.',
  openReadable: 'Go on with what is readable',
  rival: 'Recovered rival %{number}',
  drill: 'Recovered drill %{number}',
  writeFailing:
    'Your latest changes could not be saved yet. Keep the app open and free some storage space; it tries again every few seconds.',
  crashTitle: 'This screen ran into a problem',
  crashMessage: 'Your matches are safe.',
};
