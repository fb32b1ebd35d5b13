import {
  createCipheriv,
  createDecipheriv,
  createHmac,
  hash,
  hkdfSync,
  randomBytes,
} from "node:crypto";

const CIPHER = "aes-256-gcm";
const CIPHERTEXT_VERSION = "v1";
const IV_BYTE_COUNT = 12;

export function generateToken() {
  return randomBytes(32).toString("base64url");
}

/** For values from generateToken only. A guessable value needs the keyed `keyring.hash`. */
export function hashToken(token) {
  return hash("sha256", token);
}

/** Returns keyed hashing and column encryption, each with its own key derived from `appSecret`. */
export function createKeyring(appSecret) {
  const deriveKey = (purpose) =>
    Buffer.from(hkdfSync("sha256", appSecret, "topbunk", purpose, 32));
  const hashKey = deriveKey("hash");
  const encryptionKey = deriveKey("encryption");

  return {
    hash(text) {
      return createHmac("sha256", hashKey).update(text).digest("hex");
    },

    encrypt(plaintext) {
      const iv = randomBytes(IV_BYTE_COUNT);
      const cipher = createCipheriv(CIPHER, encryptionKey, iv);
      const data = Buffer.concat([
        cipher.update(plaintext, "utf8"),
        cipher.final(),
      ]);
      const parts = [iv, cipher.getAuthTag(), data].map((part) =>
        part.toString("base64url"),
      );
      return [CIPHERTEXT_VERSION, ...parts].join(".");
    },

    decrypt(ciphertext) {
      const [, ...parts] = ciphertext.split(".");
      const [iv, authTag, data] = parts.map((part) =>
        Buffer.from(part, "base64url"),
      );
      const decipher = createDecipheriv(CIPHER, encryptionKey, iv).setAuthTag(
        authTag,
      );
      return Buffer.concat([decipher.update(data), decipher.final()]).toString(
        "utf8",
      );
    },
  };
}
