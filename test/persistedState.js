import mapValues from "lodash/mapValues";

/** Stores `state` as redux-persist does for the slice with storage key `key`. */
export function writePersistedState(storage, key, state) {
  return storage.setItem(
    `persist:${key}`,
    JSON.stringify(mapValues(state, (value) => JSON.stringify(value))),
  );
}
