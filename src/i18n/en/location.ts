export const location = {
  allow: 'Allow location',
  locate: 'Show my location',
  following: 'The map follows your location',
  notNow: 'Not now',
  waiting: 'Looking for your location…',
  chip: {
    waiting: 'Locating…',
    approximate: 'Approximate',
    unavailable: 'No location',
  },
  notAsked: {
    title: 'Allow location access',
    description: 'Okolica needs your permission to find where you are.',
  },
  denied: {
    title: 'No location access',
    description: 'You have not allowed Okolica to use your location.',
  },
  blocked: {
    title: 'Location access is blocked',
    description:
      'Okolica has no access to your location. Allow it in your phone’s settings.',
  },
  servicesOff: {
    title: 'Location is turned off',
    description:
      'Location services are off. Turn them on in your phone’s settings.',
  },
  approximate: {
    title: 'Precise location is off',
    description:
      'Your location is only approximate. Turn on precise location in your phone’s settings.',
  },
};
