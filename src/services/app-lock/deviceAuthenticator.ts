/** `failed` covers a refusal, a lockout and a prompt that could not be shown. */
export type PromptResult = 'success' | 'cancelled' | 'failed';

/** The device's own protection: its biometrics, its passcode and its app switcher. */
export interface DeviceAuthenticator {
  /** Returns whether the device has a passcode, PIN or pattern. Biometrics require one. */
  hasPasscode(): Promise<boolean>;
  /** Shows the system prompt for biometrics, which falls back to the passcode. */
  authenticate(promptMessage: string, cancelLabel: string): Promise<PromptResult>;
  /** Hides or shows the app's preview in the app switcher. Call it only in the foreground. */
  setPreviewHidden(isHidden: boolean): Promise<void>;
}
