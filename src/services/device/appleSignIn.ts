import * as AppleAuthentication from 'expo-apple-authentication';
import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';

export interface AppleCredential {
  identityToken: string;
  /** The token holds the SHA-256 digest of this value. */
  nonce: string;
}

export interface AppleSignIn {
  isAvailable(): Promise<boolean>;
  /** Returns null when the seller cancels. */
  requestCredential(): Promise<AppleCredential | null>;
}

export const appleSignIn: AppleSignIn = {
  isAvailable: AppleAuthentication.isAvailableAsync,

  async requestCredential() {
    const nonce = randomUUID();
    try {
      const { identityToken } = await AppleAuthentication.signInAsync({
        requestedScopes: [AppleAuthentication.AppleAuthenticationScope.EMAIL],
        nonce: await digestStringAsync(CryptoDigestAlgorithm.SHA256, nonce),
      });
      if (!identityToken) throw new Error('The Apple credential has no identityToken');
      return { identityToken, nonce };
    } catch (error) {
      if (error instanceof Error && 'code' in error && error.code === 'ERR_REQUEST_CANCELED') return null;
      throw error;
    }
  },
};
