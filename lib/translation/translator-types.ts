export type TranslationAvailability = "available" | "downloadable" | "downloading" | "unavailable";

/** BCP 47 language tags. */
export interface LanguagePair {
  readonly source: string;
  readonly target: string;
}

/** The system's on-device translator. */
export interface DeviceTranslator {
  getAvailability(pair: LanguagePair): Promise<TranslationAvailability>;
  /** Starts the language's download when it is needed. Only browsers report its progress, 0..1. */
  translateLines(
    lines: string[],
    pair: LanguagePair,
    onDownloadProgress: (fraction: number) => void,
  ): Promise<string[]>;
}

/** `modules/lyric-translation`. Only Android implements `translateLines`. */
export interface LyricTranslationModule {
  getAvailability(source: string, target: string): Promise<TranslationAvailability>;
  translateLines(lines: string[], source: string, target: string): Promise<string[]>;
}
