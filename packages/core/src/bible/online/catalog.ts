import type { CatalogEntry } from "./free-use-api";

export interface CatalogLanguage {
  readonly code: string;
  readonly name: string;
  readonly englishName: string;
  readonly translationCount: number;
}

export function getCatalogSearchText({
  translation,
  englishName,
  languageEnglishName,
}: Pick<CatalogEntry, "translation"> & Partial<CatalogEntry>): string {
  return [
    translation.name,
    translation.abbreviation,
    translation.languageName,
    englishName,
    languageEnglishName,
  ].join(" ");
}

/** Sorts by language: `preferredLanguages` in their order, then the others by English name. */
export function sortCatalog(
  entries: readonly CatalogEntry[],
  preferredLanguages: readonly string[],
): CatalogEntry[] {
  const getSortKey = ({ translation, languageEnglishName }: CatalogEntry): string => {
    const index = preferredLanguages.indexOf(translation.lang);
    return `${index < 0 ? preferredLanguages.length : index} ${languageEnglishName || translation.languageName} ${translation.name}`.toLowerCase();
  };
  return entries
    .map((entry) => ({ entry, sortKey: getSortKey(entry) }))
    .sort((left, right) => (left.sortKey < right.sortKey ? -1 : 1))
    .map(({ entry }) => entry);
}

export function listCatalogLanguages(entries: readonly CatalogEntry[]): CatalogLanguage[] {
  const languagesByCode = new Map<string, CatalogLanguage>();
  for (const { translation, languageEnglishName } of entries) {
    const code = translation.lang;
    const translationCount = (languagesByCode.get(code)?.translationCount ?? 0) + 1;
    languagesByCode.set(code, {
      code,
      name: translation.languageName,
      englishName: languageEnglishName,
      translationCount,
    });
  }
  return [...languagesByCode.values()];
}
