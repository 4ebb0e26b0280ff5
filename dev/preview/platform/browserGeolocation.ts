export const browserGeolocation = {};
