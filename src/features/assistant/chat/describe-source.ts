interface SourceDescription {
  readonly host: string;
  /** The last path segment as words. Empty when there is none, or when it cannot be decoded. */
  readonly pageName: string;
}

/** Returns the displayed parts of `url`, which must satisfy isWebUrl. */
export function describeSource(url: string): SourceDescription {
  const [host = "", ...segments] = url
    .replace(/^\w+:\/\/|[?#].*/g, "")
    .split("/")
    .filter(Boolean);
  try {
    const pageName = decodeURIComponent(segments.at(-1) ?? "")
      .replace(/\.(html?|php|aspx?)$/i, "")
      .replace(/_|(?<!\d)-|-(?!\d)/g, " ");
    return { host, pageName };
  } catch {
    return { host, pageName: "" };
  }
}
