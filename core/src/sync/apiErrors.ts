/** The closed list of API errors, with the HTTP status of each. */
export const API_ERROR_STATUSES = {
  invalid_request: 400,
  bakery_required: 400,
  invalid_invite: 400,
  invalid_code: 401,
  invalid_token: 401,
  token_restricted: 401,
  forbidden: 403,
  not_a_member: 403,
  not_an_approver: 403,
  wrong_pin: 403,
  not_found: 404,
  already_a_member: 409,
  pin_not_set: 409,
  export_in_progress: 409,
  previous_record_missing: 409,
  atomic_push_refused: 409,
  payload_too_large: 413,
  rate_limited: 429,
  pin_locked: 429,
  internal_error: 500,
  mail_failed: 502,
  database_unavailable: 503,
} as const;

export type ApiErrorCode = keyof typeof API_ERROR_STATUSES;

export interface ApiErrorBody {
  code: ApiErrorCode;
  message: string;
}
