interface InspectResult {
  /** Printed as JSON. */
  readonly output: unknown;
  /** Makes the process exit with code 1. */
  readonly hasFailure?: boolean;
}

/** The `command` export of `commands/<name>.ts`. */
export interface InspectCommand {
  /** Runs `npm run content` first. */
  readonly needsContent?: boolean;
  readonly run: (args: string[]) => Promise<InspectResult>;
}
