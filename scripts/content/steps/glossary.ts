import { GLOSSARY_PATH } from "@worship/core/learn/glossary";
import { type ContentStep, writeContentFile } from "../content-step";
import { GLOSSARY_DIRECTORY, readGlossary } from "../glossary/read-glossary";

export const step: ContentStep = {
  inputPaths: [GLOSSARY_DIRECTORY, "scripts/content/glossary"],
  buildOutput: async () => writeContentFile(GLOSSARY_PATH, readGlossary()),
};
