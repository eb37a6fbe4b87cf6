export interface PrintJob {
  html: string;
  widthMm: number;
  heightMm: number;
}

/** Opens the system's print dialog. Cancelling the dialog is not an error. */
export type PrintHtml = (job: PrintJob) => Promise<void>;
