export { redirectSystemPath } from "@/src/features/system/redirect-system-path";
