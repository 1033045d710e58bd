export interface AppleTokenRevoker {
  /** Ends the app's Sign in with Apple authorisation for the user who was given the code. */
  revokeTokens: (authorizationCode: string) => Promise<void>;
}
