import type { TranslationAvailability } from "@/modules/lyric-translation";

export type { TranslationAvailability };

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
