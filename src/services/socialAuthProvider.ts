export interface AppleAuthorization {
  idToken: string;
  /** The nonce whose SHA-256 hash is inside `idToken`. */
  rawNonce: string;
  /** Valid once, for five minutes. */
  authorizationCode: string;
}

/** Each request opens the provider's own sheet, and resolves with undefined if the user cancels. */
export interface SocialAuthProvider {
  isAppleAvailable: boolean;
  requestGoogleIdToken: () => Promise<string | undefined>;
  requestAppleAuthorization: () => Promise<AppleAuthorization | undefined>;
}
