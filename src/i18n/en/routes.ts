export const routes = {
  saved: 'Route saved',
  defaultName: {
    morning: 'Morning route',
    afternoon: 'Afternoon route',
    evening: 'Evening route',
    night: 'Night route',
  },
  status: {
    recording: 'Recording',
    paused: 'Paused',
    recovered: 'Route recovered and paused',
  },
  statistics: {
    accuracy: 'GPS accuracy',
    distance: 'Distance',
    duration: 'Duration',
    points: 'Points',
    speed: 'Avg. speed',
  },
  record: {
    title: 'New route',
    subtitle: 'Record a walk, a run or a ride.',
    start: 'Start',
    startAnother: 'Start a new route',
    pause: 'Pause',
    resume: 'Resume',
    stop: 'Stop',
  },
  notice: {
    ready: 'GPS is ready ({{accuracy}}).',
    weakSignal:
      'The GPS signal is weak. No points are added until it improves.',
    foregroundOnly: 'Recording only while the app is open.',
    leftForeground: 'Nothing was recorded while the app was in the background.',
    backgroundDenied: 'Allow notifications to record in the background.',
    paused: 'Time and distance are not being counted.',
    appKilled:
      'The app was closed during recording. Your route is saved up to that moment.',
    locationLost: 'Recording was paused when your location became unavailable.',
    writeFailed:
      'The route could not be saved, so it is paused. Free up space on your phone and resume.',
  },
  battery: {
    title: 'Mind your battery',
    description:
      'GPS running in the background can drain the battery heavily. Charge your phone before a long route.',
    continue: 'Continue',
  },
  background: {
    title: 'Background recording',
    subtitle: 'Keep recording with the screen off',
    enable: 'Record in the background',
    confirm: 'Turn on',
  },
  notification: {
    title: 'Recording your route',
    description: 'Tap to return to Okolica.',
  },
  finishActive: {
    title: 'Stop the current route?',
    description:
      'You can record one route at a time. “{{name}}” will be saved, and you can start a new one.',
    confirm: 'Stop and save',
  },
  pointLimit: {
    title: 'Recording has stopped',
    description:
      'The route reached the limit of {{limit}} points and was saved.',
    show: 'Show route',
  },
  list: {
    emptyTitle: 'No routes yet',
    emptyDescription:
      'Record a walk or a ride to see it on the map and export it as a KML file.',
    record: 'Record a route',
  },
  detail: {
    title: 'Route',
    mapLabel: 'Map of the route',
    pointCount_one: '{{formattedCount}}\u00a0point',
    pointCount_other: '{{formattedCount}}\u00a0points',
    export: 'Export KML',
    tooFewPoints: 'A route needs at least 2 points to be exported.',
    noPointsTitle: 'No track to show',
    noPointsDescription:
      'Recording needs a good GPS signal, which is easiest to get outdoors.',
    unreadablePoints:
      'Part of this route could not be read. The map and the KML file contain the rest.',
  },
  rename: {
    title: 'Rename',
    label: 'Route name',
    invalid: 'Enter a name of 1 to {{limit}} characters.',
    done: 'Route renamed',
  },
  delete: {
    action: 'Delete route',
    title: 'Delete this route?',
    description:
      '“{{name}}” will be removed from your phone. This cannot be undone.',
    done: 'Route deleted',
  },
};
