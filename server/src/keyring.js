import {
  createCipheriv,
  createDecipheriv,
  createHmac,
  hash,
  hkdfSync,
  randomBytes,
} from "node:crypto";

const CIPHER = "aes-256-gcm";
const CIPHER_OPTIONS = { authTagLength: 16 };
const CIPHERTEXT_VERSION = "v1";
const IV_BYTE_COUNT = 12;

export function generateToken() {
  return randomBytes(32).toString("base64url");
}

/** For values from generateToken only. A guessable value needs the keyed `keyring.hash`. */
export function hashToken(token) {
  return hash("sha256", token);
}

function deriveKey(secret, purpose) {
  return Buffer.from(hkdfSync("sha256", secret, "topbunk", purpose, 32));
}

function encryptText(key, plaintext) {
  const iv = randomBytes(IV_BYTE_COUNT);
  const cipher = createCipheriv(CIPHER, key, iv, CIPHER_OPTIONS);
  const data = Buffer.concat([cipher.update(plaintext), cipher.final()]);
  const parts = [iv, cipher.getAuthTag(), data].map((part) =>
    part.toString("base64url"),
  );
  return [CIPHERTEXT_VERSION, ...parts].join(".");
}

function decryptText(key, ciphertext) {
  const [, ...parts] = ciphertext.split(".");
  const [iv, authTag, data] = parts.map((part) =>
    Buffer.from(part, "base64url"),
  );
  const decipher = createDecipheriv(CIPHER, key, iv, CIPHER_OPTIONS);
  decipher.setAuthTag(authTag);
  return Buffer.concat([decipher.update(data), decipher.final()]).toString();
}

/**
 * Returns keyed hashing and column encryption, each with its own key derived from `appSecret`.
 * The optional `fallbackAppSecret` only decrypts.
 */
export function createKeyring(appSecret, fallbackAppSecret = appSecret) {
  const hashKey = deriveKey(appSecret, "hash");
  const encryptionKey = deriveKey(appSecret, "encryption");
  const fallbackKey = deriveKey(fallbackAppSecret, "encryption");

  return {
    hash: (text) => createHmac("sha256", hashKey).update(text).digest("hex"),
    encrypt: (plaintext) => encryptText(encryptionKey, plaintext),
    decrypt(ciphertext) {
      try {
        return decryptText(encryptionKey, ciphertext);
      } catch {
        return decryptText(fallbackKey, ciphertext);
      }
    },
  };
}
