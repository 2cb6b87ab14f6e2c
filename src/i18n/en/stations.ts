export const stations = {
  searchLabel: 'Search stations',
  starred: 'Starred',
  noMatchTitle: 'No station found',
  noMatchMessage: 'Check the spelling, or try the first few letters of the name.',
  emptyTitle: 'No stations yet',
  emptyMessage: 'The timetable is still being loaded. Try again in a minute.',
};
