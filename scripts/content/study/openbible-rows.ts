import { encodeReference } from "@worship/core/bible/reference";
import { parseOsisReference } from "./osis-reference";

interface VotedRow {
  /** A topic name, or the OSIS reference of the verse that a cross-reference starts from. */
  readonly subject: string;
  readonly reference: string;
  readonly votes: number;
}

/** Parses OpenBible's TSV of subject, passage and votes. Returns upvoted rows, highest first. */
export function parseVotedRows(tsv: string): VotedRow[] {
  const [, ...lines] = tsv.split("\n");
  return lines
    .flatMap((line) => {
      const [subject = "", osis = "", votes] = line.split("\t");
      const reference = parseOsisReference(osis);
      return reference
        ? { subject, reference: encodeReference(reference), votes: Number(votes) }
        : [];
    })
    .filter(({ votes }) => votes > 0)
    .sort((left, right) => right.votes - left.votes);
}
