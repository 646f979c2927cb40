/** Flat storage for import photos and backup files. Names contain no path separators. */
export interface MediaStore {
  /** Creates or replaces the file `name`. */
  put(name: string, bytes: Uint8Array): Promise<void>;
  /** Resolves with null when there is no file `name`. */
  get(name: string): Promise<Uint8Array | null>;
  list(): Promise<string[]>;
  /** Does nothing when there is no file `name`. */
  remove(name: string): Promise<void>;
}

/** A MediaStore that an entry hands in and that Settings can make the active one. */
export interface MediaStoreProvider {
  /** Where the files go: a directory that the user picks, or the app's own storage. */
  readonly id: "chosen-directory" | "local";
  readonly store: MediaStore;
  /** Returns whether `store` can be used now without asking the user. */
  hasAccess(): Promise<boolean>;
  /** Asks the user for access. Resolves with false when they decline. */
  requestAccess(): Promise<boolean>;
}
