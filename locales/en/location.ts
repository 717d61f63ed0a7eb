export const location = {
  title: 'Location',
  promptTitle: 'What’s *around you?*',
  promptMessage:
    'Shopstroll shows the stores, offers and reels closest to you. Stores never see where you are.',
  useDevice: 'Use my current location',
  chooseManually: 'Choose on the map',
  manualTitle: 'Choose a location',
  confirm: 'Use this location',
  radius: 'How far to look',
  currentLocation: 'Your location',
  pinnedLocation: 'Pinned location',
  locateMe: 'Locate me',
  devicePositionHint: 'Where your phone is now',
  lastKnown: 'Can’t find you now. Showing where you last were.',
  change: 'Change',
  widenRadius: 'Widen to {{radius}}',
  changeLocation: 'Change location',
  searchLabel: 'Search for a town or area',
  noResults: 'No town or area by that name. Try the nearest city, then move the map.',
  searchFailed: 'Couldn’t load the list of places.',
  attribution: 'Place names from GeoNames (CC BY 4.0)',
  pinHint: 'Move the map to place the pin',
  mapLabel: 'Map',
};

export const locationRefusals = {
  location_denied: 'Location access is off. Choose a place on the map instead.',
  location_disabled: 'Location services are off on this phone. Choose a place on the map instead.',
  location_unavailable:
    'We couldn’t find where you are in time. Choose a place on the map instead.',
};
