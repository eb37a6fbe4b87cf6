// The dev server's route for the sign-in panel. Its query is `email`.
export const CAUGHT_CODE_PATH = '/dev/sign-in-code';

export interface CaughtCodeResponse {
  /** The code in the latest message to the address, or null if there is none. */
  code: string | null;
}
