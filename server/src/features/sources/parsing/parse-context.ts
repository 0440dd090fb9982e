export interface ParseContext {
  /** The address that responded, then the source's own if it redirects. Empty for a file. */
  sourceUrls: string[];
  /** In epoch milliseconds. */
  asOf: number;
  timeZone: string | undefined;
  /** Keys of events that are listed even if they have moved out of the window. */
  knownKeys: ReadonlySet<string>;
}

export interface ParseRequest extends ParseContext {
  gzipBytes: Buffer;
  contentType?: string;
}
