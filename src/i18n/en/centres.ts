export const centres = {
  title: 'Nearby',
  search: 'Town or postcode',
  useLocation: 'Use my location',
  typeFilter: 'Type of centre',
  type: { clinic: 'Clinic', hospital: 'Hospital', dental: 'Dental', optical: 'Optical' },
  panel: 'Panel',
  panelOnly: 'Panel only',
  nonPanel: 'Non-panel',
  distance: '{{distanceKm}} km',
  call: 'Call',
  callCentre: 'Call {{name}}',
  callFailed: 'This device can’t make the call. The number is {{phone}}.',
  directions: 'Directions',
  directionsToCentre: 'Directions to {{name}}',
  directionsFailed: 'No maps app could be opened.',
  nearbySummary_one: '{{count}} centre within 25 km, by straight-line distance',
  nearbySummary_other: '{{count}} centres within 25 km, by straight-line distance',
  searchSummary_one:
    '{{count}} centre near {{origin}}. Distances are from there, in a straight line.',
  searchSummary_other:
    '{{count}} centres near {{origin}}. Distances are from there, in a straight line.',
  errorTitle: 'We couldn’t load the centres',
  offlineMessage: 'Finding centres needs an internet connection.',
  empty: {
    nearbyTitle: 'No centres within 25 km',
    searchTitle: 'No centres found for “{{query}}”',
    message: 'Search by town or postcode to look somewhere else.',
    filteredMessage: 'Your filters may be hiding some.',
    clearFilters: 'Clear filters',
  },
  location: {
    allow: 'Allow location',
    locating: 'Finding your location…',
    undetermined: {
      title: 'Find care near you',
      message:
        'Your location is used only to list the closest centres, and is never saved. You can also search by town or postcode.',
    },
    denied: {
      title: 'Search by town or postcode',
      message:
        'Pulih doesn’t have your location. Type a place above, or allow location to see what is closest.',
    },
    blocked: {
      title: 'Search by town or postcode',
      message:
        'Location is off for Pulih. Type a place above, or allow location in your phone’s settings.',
    },
    servicesOff: {
      title: 'Location is switched off',
      message: 'Switch on your phone’s location and try again, or search by town or postcode.',
    },
    unavailable: {
      title: 'We couldn’t find your location',
      message: 'The signal may be weak indoors. Try again, or search by town or postcode.',
    },
  },
};
