import type { ArrangedLine } from "../chart/arrange-chart";

/** A line with visible content. Key changes are already worded as comments. */
export type PrintableLine =
  | Exclude<ArrangedLine, { type: "directive" | "remark" }>
  | { readonly type: "scripture"; readonly text: string };

export interface PrintableSection {
  readonly name: string;
  readonly isChorus: boolean;
  readonly lines: readonly PrintableLine[];
}

/** A chart or a running order, with all text in the interface language. */
export interface PrintablePage {
  readonly title: string;
  readonly headerLines: readonly string[];
  readonly sections: readonly PrintableSection[];
  readonly footerLines: readonly string[];
}

export interface PrintableDocument {
  readonly title: string;
  readonly pages: readonly PrintablePage[];
}
