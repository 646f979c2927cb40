import { createLookupKey, STUDY_PATHS, type TopicFile } from "@worship/core/study/study-files";
import type { TopicSource } from "@worship/core/study/study-sources";
import { writeContentFile } from "../content-step";
import { isSourceAvailable, readSourceFile } from "../pinned-sources";
import openBibleTopics from "../sources/openbible-topics.json";
import { parseVotedRows } from "./openbible-rows";
import type { NaveTopic } from "./public-domain-works";

interface TopicRow {
  readonly subject: string;
  readonly reference: string;
}

const MAX_PASSAGES_PER_TOPIC = 30;

function writeTopics(source: TopicSource, rows: readonly TopicRow[]): void {
  const referencesByKey = new Map<string, Set<string>>();
  for (const { subject, reference } of rows) {
    const key = createLookupKey(subject);
    referencesByKey.set(key, (referencesByKey.get(key) ?? new Set<string>()).add(reference));
  }
  const filesByPath: Record<string, TopicFile> = {};
  for (const [key, references] of referencesByKey) {
    const file = (filesByPath[STUDY_PATHS.getTopicsPath(source, key)] ??= []);
    file.push([key, [...references].slice(0, MAX_PASSAGES_PER_TOPIC)]);
  }
  for (const [contentPath, file] of Object.entries(filesByPath))
    writeContentFile(contentPath, file);
}

/** A topic that only redirects, such as ANXIETY to CARE, takes the passages of its first target. */
function listNaveRows(topics: readonly NaveTopic[]): TopicRow[] {
  const topicsByName = new Map(topics.map((topic) => [topic.name, topic]));
  return topics.flatMap((topic) => {
    const target = topic.subtopics.length > 0 ? topic : topicsByName.get(topic.seeAlso[0] ?? "");
    return (target?.subtopics ?? [])
      .flatMap(({ references }) => references)
      .map((reference) => ({ subject: topic.name, reference }));
  });
}

export function buildTopics(naveTopics: readonly NaveTopic[]): void {
  writeTopics("nave", listNaveRows(naveTopics));
  if (!isSourceAvailable(openBibleTopics)) return;
  const tsv = readSourceFile(openBibleTopics, "topic-scores.txt").toString();
  writeTopics("openBible", parseVotedRows(tsv));
}
