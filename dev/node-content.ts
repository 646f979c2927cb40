export { generatedContent as nodeContent } from "@/scripts/content/generated-content";
