export const matches = {
  title: 'Matches',
  count: {one: '1 match', other: '%{#count} matches'},
  search: 'Search matches',
  searchPlaceholder: 'Opponent, venue or notes',
  winFilter: 'Wins',
  lossFilter: 'Losses',
  emptyMessage: 'Every match that you log is listed here, newest first.',
  noneFoundTitle: 'Nothing found',
  noneFoundMessage: 'No match fits this search and these filters.',
  clearFilters: 'Clear filters',
};
