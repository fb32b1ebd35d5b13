const storageKeys = {
  // In Keychain or Keystore.
  session: "session",
  secureDrafts: "secureDrafts",
  accountDeletion: "accountDeletion",

  // In AsyncStorage.
  hasLaunched: "hasLaunched",
  hasRequestedLocation: "hasRequestedLocation",
  preferences: "preferences",
  drafts: "drafts",
  apiCache: "apiCache",
  outbox: "outbox",
  notifications: "notifications",
};

export default storageKeys;
