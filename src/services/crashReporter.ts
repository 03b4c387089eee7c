export interface CrashReporter {
  /** Never throws, and never sends user content. */
  reportError: (error: unknown) => void;
}
