/** The response of `POST /exports`. */
export interface ExportLink {
  /** A path that serves the zip once, without a bearer token. */
  url: string;
  fileName: string;
}
