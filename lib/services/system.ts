export interface Clock {
  /** ISO 8601 with milliseconds and the UTC offset in force, such as `2027-01-08T09:12:00.000-08:00`. */
  getTimestamp(): string;
}

export interface IdGenerator {
  createId(): string;
}

export interface ShareSheet {
  /**
   * Offers the PDF at `uri` under `fileName`, which holds no path separator. Resolves when the sheet closes,
   * whether or not the user sent the file.
   */
  sharePdf(uri: string, fileName: string): Promise<void>;
}

export interface StoreReview {
  /** The system decides whether to show the prompt, and does not report it. */
  requestReview(): Promise<void>;
}

export interface Network {
  /** A hint only: a connected phone may still reach nothing. */
  isConnected(): Promise<boolean>;
}

export interface AppLifecycle {
  /**
   * Returns the function that unsubscribes. On Android a permission prompt, a picker and the share sheet also
   * put the app in the background, and timers do not run there.
   */
  subscribe(listener: (state: 'foreground' | 'background') => void): () => void;
}

export interface Display {
  /** Keeps the screen on until the returned function is called. */
  keepAwake(): () => void;
  /** Lets a phone rotate to landscape until the returned function is called. Tablets always rotate. */
  allowLandscape(): () => void;
}

export interface AppInfo {
  version: string;
  /** ISO 3166-1 alpha-2 code of the phone's region, such as `US`. */
  regionCode: string | undefined;
}
