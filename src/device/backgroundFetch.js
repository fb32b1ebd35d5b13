export const backgroundFetch = {};
