export const browserBackgroundTask = {};
