// A browser tab keeps its socket in the background, so it has nothing to fetch.
export const backgroundFetch = { async start() {} };
