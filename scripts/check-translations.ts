import { getCatalogs } from "@lingui/cli/api";
import { getConfig } from "@lingui/conf";

function listPlaceholders(message: string): string {
  const names = [...message.matchAll(/\{([a-z_]\w*|\d+)(?:\}|, (?:plural|select))/g)];
  return [...new Set(names.map(([, name]) => name))].sort().join();
}

/** Returns a line for each source message that a catalog lacks or translates with other placeholders. */
async function findTranslationErrors(): Promise<string[]> {
  const config = getConfig();
  const errors: string[] = [];
  for (const catalog of await getCatalogs(config)) {
    const sourceMessages = await catalog.collect();
    if (!sourceMessages) throw new Error(`Message extraction failed for catalog ${catalog.path}`);
    for (const locale of config.locales) {
      const translations = await catalog.read(locale);
      for (const [id, { message = id }] of Object.entries(sourceMessages)) {
        const translation = translations?.[id]?.translation;
        const location = `${catalog.getFilename(locale)}: "${message}"`;
        if (!translation) errors.push(`${location} has no translation`);
        else if (listPlaceholders(translation) !== listPlaceholders(message))
          errors.push(`${location} has different placeholders`);
      }
    }
  }
  return errors;
}

/** Returns a line for each message that two catalogs translate differently. Only one would be shown. */
async function findConflictingTranslations(): Promise<string[]> {
  const config = getConfig();
  const catalogs = await getCatalogs(config);
  const errors: string[] = [];
  for (const locale of config.locales) {
    const firstUsesById = new Map<string, { translation: string; filename: string }>();
    for (const catalog of catalogs) {
      const filename = catalog.getFilename(locale);
      const entries = Object.entries((await catalog.read(locale)) ?? {});
      for (const [id, { message = id, translation }] of entries) {
        if (!translation) continue;
        const firstUse = firstUsesById.get(id);
        if (!firstUse) firstUsesById.set(id, { translation, filename });
        else if (firstUse.translation !== translation)
          errors.push(
            `${filename}: "${message}" is "${translation}", but "${firstUse.translation}" in ${firstUse.filename}. Use one translation, or give one message a context.`,
          );
      }
    }
  }
  return errors;
}

void Promise.all([findTranslationErrors(), findConflictingTranslations()]).then((results) => {
  const errors = results.flat();
  if (errors.length === 0) return console.log("Every message is translated.");
  console.error(`${errors.join("\n")}\nRun "npm run i18n:extract", then complete the .po files.`);
  process.exitCode = 1;
});
