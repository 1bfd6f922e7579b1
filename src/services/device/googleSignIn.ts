export interface GoogleSignIn {
  /** Shows Google's account chooser. Resolves with the ID token, or null when the user cancels. */
  getIdToken(): Promise<string | null>;
}
