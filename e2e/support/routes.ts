import { readdirSync } from "node:fs";

/** A value for each dynamic segment, by its parent segment. Record ids are those of FULL_BACKUP. */
const PARAMETER_VALUES: Record<string, string> = {
  action: "unknown-action",
  flashcards: "keys",
  import: "unknown-job",
  manna: "anxiety",
  plans: "plan-1",
  setlist: "set-1",
  song: "song-1",
};

const QUERY_STRINGS: Record<string, string> = {
  "/passage": "?ref=JHN 3:16",
  "/study": "?ref=JHN 3:16",
};

function convertToUrl(routeFile: string): string {
  const path = `/${routeFile}`
    .replace(/\/\(\w+\)/g, "")
    .replace(/(\/index)?\.tsx$/, "")
    .replace(/([\w-]+)\/\[\w+\]/g, (_match, parentSegment) => {
      const value = PARAMETER_VALUES[parentSegment];
      if (!value) throw new Error(`PARAMETER_VALUES has no value for the route ${routeFile}`);
      return `${parentSegment}/${value}`;
    });
  return (path || "/") + (QUERY_STRINGS[path] ?? "");
}

/** Returns one URL for each route file in `app/`. */
export function listRouteUrls(): string[] {
  return readdirSync("app", { recursive: true, encoding: "utf8" })
    .map((file) => file.replaceAll("\\", "/"))
    .filter((file) => file.endsWith(".tsx") && !file.endsWith("_layout.tsx"))
    .map(convertToUrl)
    .sort();
}
