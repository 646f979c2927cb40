import type { MessageDescriptor } from "@lingui/core";
import { msg } from "@lingui/core/macro";
import { useLingui } from "@lingui/react/macro";
import type { ChartWarning } from "@worship/core/chart/chart";
import type { ReactNode } from "react";
import { Notice } from "../states/Notice";

const MAX_SHOWN_WARNINGS = 5;

function describeWarning({ code, lineNumber }: ChartWarning): MessageDescriptor {
  switch (code) {
    case "unclosed-bracket":
      return msg`Line ${lineNumber}: a chord bracket is not closed.`;
    case "unopened-bracket":
      return msg`Line ${lineNumber}: a chord bracket is not opened.`;
    case "unclosed-directive":
      return msg`Line ${lineNumber}: a curly bracket is not closed.`;
    case "unclosed-block":
      return msg`Line ${lineNumber}: this block has no end.`;
  }
}

export function ChartWarnings({ warnings }: { warnings: readonly ChartWarning[] }): ReactNode {
  const { t } = useLingui();
  if (warnings.length === 0) return null;
  return (
    <Notice
      tone="warning"
      message={warnings
        .slice(0, MAX_SHOWN_WARNINGS)
        .map((warning) => t(describeWarning(warning)))
        .join("\n")}
    />
  );
}
