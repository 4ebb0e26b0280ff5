export const coordinates = {};
