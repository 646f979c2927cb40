import { createStudyLibrary } from "@worship/core/study/study-library";
import { bundledContent } from "../content/bundled-content";

export const bundledStudyLibrary = createStudyLibrary(bundledContent);
