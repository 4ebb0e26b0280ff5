export const reports = {
  newReport: 'New report',
  noCategory: 'No category',
  noDescription: 'No description',
  categories: {
    lighting: 'Lighting',
    roads: 'Roads',
    greenery: 'Greenery',
    waste: 'Waste',
    other: 'Other',
  },
  statuses: {
    Draft: 'Draft',
    Queued: 'Queued',
    Sent: 'Sent',
    Failed: 'Failed',
  },
  progress: {
    draft: 'The municipality will see this draft once you send it.',
    sending: 'Sending…',
    waiting: 'Waiting for its turn.',
    offline: 'It will be sent when you are online and the app is open.',
    nextAttempt: 'Attempt {{number}} of {{total}} at {{time}}.',
    resumesAt: 'It will be sent after {{time}}, when the app is open.',
    sent: 'The municipality received it as report {{serverId}}.',
  },
  errors: {
    noResponse: 'The municipality’s server is not responding.',
    serverError: 'The municipality’s server has a temporary problem.',
    unexpectedResponse:
      'The municipality did not confirm receipt. Your Wi-Fi may need you to sign in.',
    rateLimited: 'Many reports have just come from this network.',
    refused: 'The municipality did not accept the report.',
    photoMissing:
      'The photo is no longer on your phone. Remove it from the report or add a new one.',
  },
  actions: {
    retry: 'Retry',
    sendNow: 'Send now',
    showOnMap: 'Show on the map',
  },
  list: {
    emptyTitle: 'No reports yet',
    emptyDescription:
      'A broken street lamp, a pothole, dumped waste? Tell the municipality.',
    number: 'No. {{serverId}}',
    storageError:
      'The result of sending cannot be saved. Free up space on your phone. Your reports are safe.',
  },
  detail: {
    title: 'Report',
    mapLabel: 'Map: location of the report',
    number: 'Number',
    createdAt: 'Created',
    sentAt: 'Date sent',
  },
  deletion: {
    title: 'Delete this report?',
    description:
      'Its text and photo will be removed from your phone. This cannot be undone.',
    done: 'Report deleted',
  },
  form: {
    editTitle: 'Edit report',
    location: 'Location',
    locationRequired: 'Mark the location with a pin on the map.',
    category: 'What is it about?',
    categoryRequired: 'Choose a category.',
    description: 'Description',
    descriptionPlaceholder: 'What happened, and where exactly?',
    descriptionTooShort: 'The description needs at least {{min}} characters.',
    descriptionTooLong: 'The description can have at most {{max}} characters.',
    emergency: 'In an emergency, call 112.',
    privacyPolicy: 'Privacy policy',
    submit: 'Send report',
    submitted: 'Thank you for your report',
    draftSaved: 'Draft saved in Mine › Reports',
    unsavedTitle: 'The draft could not be saved',
    unsavedDescription:
      'Your phone is out of space. If you leave now, your latest changes will be lost.',
    leave: 'Leave',
    stay: 'Stay',
  },
  photo: {
    label: 'Photo',
    image: 'Photo of the report',
    take: 'Take a photo',
    choose: 'Choose a photo',
    remove: 'Remove the photo',
    preparing: 'Preparing the photo…',
    missing: 'The photo is no longer on your phone.',
    cameraDenied:
      'Okolica has no access to the camera. Allow it in the settings, or choose a photo from your library.',
    cameraUnavailable:
      'The camera is unavailable. Choose a photo from your library.',
    failed:
      'The photo could not be added. Choose another, or free up space on your phone.',
  },
  locationField: {
    mapLabel: 'Map: {{label}}',
    tapHint: 'Tap the map to place a pin.',
    dragHint: 'Tap the map or drag the pin.',
    useMyLocation: 'Use my location',
    expand: 'Enlarge the map',
    pickerTitle: 'Choose the location',
    done: 'Done',
    outside: 'This location is outside the municipality.',
  },
};
