export { ExportDataButton } from "./ExportDataButton";
export { openRestore } from "./use-restore-file";
