import type { ApiErrorBody, ApiErrorCode } from '@loafbook/core/sync/apiErrors';

class HttpError extends Error {
  readonly code: ApiErrorCode;

  constructor(
    readonly status: number,
    { code, message }: ApiErrorBody
  ) {
    super(`${status} ${code}: ${message}`);
    this.code = code;
  }
}

/** Sends JSON requests. A response that is not 2xx rejects with `HttpError`. */
export class HttpClient {
  constructor(
    readonly baseUrl: string,
    readonly headers: Record<string, string> = {}
  ) {}

  get<Body>(path: string, query: object = {}): Promise<Body> {
    const url = new URL(path, this.baseUrl);
    for (const [name, value] of Object.entries(query)) {
      if (value !== undefined) url.searchParams.set(name, String(value));
    }
    return sendRequest(url, { headers: this.headers });
  }

  post<Body>(path: string, body: unknown = {}): Promise<Body> {
    return sendRequest(new URL(path, this.baseUrl), {
      method: 'POST',
      headers: { ...this.headers, 'Content-Type': 'application/json' },
      body: JSON.stringify(body),
    });
  }
}

async function sendRequest<Body>(url: URL, options: RequestInit): Promise<Body> {
  const response = await fetch(url, options);
  const body = response.status === 204 ? undefined : await response.json();
  if (!response.ok) throw new HttpError(response.status, body as ApiErrorBody);
  return body as Body;
}
