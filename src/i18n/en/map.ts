export const map = {
  legend: { success: '≤5', warning: '6–20', danger: '>20 min', neutral: 'Stale' },
  spokenLegend:
    'Green trains are up to 5 minutes late, amber ones 6 to 20, and red ones more than 20. Grey trains have no recent live data.',
  locate: 'Show my location',
  userPosition: 'Your location',
  locationNotPermitted: 'Allow location access to see yourself on the map.',
  locationUnavailable: "Couldn't find your location. Check that location is turned on.",
  openSettings: 'Settings',
  loading: 'Finding trains…',
  offline: 'Trains need a connection.',
  error: "Couldn't load the trains.",
  livePosition: 'Estimated position · {{time}}',
  scheduledPosition: 'Position estimated from the timetable',
  viewTrain: 'View train',
};
