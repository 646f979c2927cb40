/** Android uses the system's TranslationManager. */
export { moduleTranslator as deviceTranslator } from "./module-translator";
