import { createAsyncStorage } from "@react-native-async-storage/async-storage";

/** Unencrypted key-value storage with `getItem`, `setItem` and `removeItem`. */
export const storage = createAsyncStorage("topbunk");
