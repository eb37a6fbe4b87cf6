import { CryptoDigestAlgorithm, digestStringAsync } from 'expo-crypto';

/** Returns the SHA-256 digest in hexadecimal, on phones and in browsers. */
export function hashText(text: string): Promise<string> {
  return digestStringAsync(CryptoDigestAlgorithm.SHA256, text);
}
