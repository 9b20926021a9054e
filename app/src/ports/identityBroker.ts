export interface IdentityBroker {
  /**
   * Opens `authorizationUrl` in the system browser. Resolves with the
   * `bavn://sign-in?…` deep link, or `null` when the browser is dismissed.
   */
  authorize(authorizationUrl: string): Promise<string | null>;
  /** The deep link that launched the app, if the OS killed it during sign-in. */
  getLaunchLink(): Promise<string | null>;
}
