import { IDEMPOTENCY_KEY_HEADER, MAIL_PATH } from '@chockmark/core/api/mail';
import { SHARES_PATH } from '@chockmark/core/api/shares';

export interface ApiResponse<Body = Record<string, unknown>> {
  status: number;
  headers: Record<string, string>;
  body: Body;
}

type RequestOptions = Omit<RequestInit, 'headers'> & { headers?: Record<string, string> };

let clientCount = 0;

/** An HTTP client that validates nothing. It acts as a loopback proxy, so each instance has its own rate limits. */
export class ApiClient {
  constructor(
    private readonly baseUrl: string,
    private readonly forwardedFor = `fd00:${++clientCount}::1`,
  ) {}

  postShare(body: unknown): Promise<ApiResponse> {
    return this.postJson(SHARES_PATH, body);
  }

  getShare(code: unknown): Promise<ApiResponse> {
    return this.sendRequest(`${SHARES_PATH}/${String(code)}`);
  }

  postMail(body: unknown, idempotencyKey?: string): Promise<ApiResponse> {
    return this.postJson(
      MAIL_PATH,
      body,
      idempotencyKey === undefined ? {} : { [IDEMPOTENCY_KEY_HEADER]: idempotencyKey },
    );
  }

  postJson(path: string, body: unknown, headers: Record<string, string> = {}): Promise<ApiResponse> {
    return this.postBody(path, JSON.stringify(body), headers);
  }

  postBody(
    path: string,
    body: RequestInit['body'],
    headers: Record<string, string> = {},
  ): Promise<ApiResponse> {
    return this.sendRequest(path, {
      method: 'POST',
      body,
      headers: { 'Content-Type': 'application/json', ...headers },
    });
  }

  async sendRequest<Body = Record<string, unknown>>(
    path: string,
    options: RequestOptions = {},
  ): Promise<ApiResponse<Body>> {
    const headers = { 'X-Forwarded-For': this.forwardedFor, ...options.headers };
    const response = await fetch(this.baseUrl + path, { ...options, headers });
    const body = JSON.parse((await response.text()) || '{}') as Body;
    return { status: response.status, headers: Object.fromEntries(response.headers), body };
  }
}

/** Sends `requestCount` requests one after another, and returns their status codes. */
export async function collectStatuses(
  requestCount: number,
  sendRequest: (index: number) => Promise<ApiResponse>,
): Promise<number[]> {
  const statuses: number[] = [];
  for (let index = 0; index < requestCount; index++) statuses.push((await sendRequest(index)).status);
  return statuses;
}

/** Sends `requestCount` requests at once, and returns their status codes in ascending order. */
export async function collectConcurrentStatuses(
  requestCount: number,
  sendRequest: (index: number) => Promise<ApiResponse>,
): Promise<number[]> {
  const responses = await Promise.all(Array.from({ length: requestCount }, (_, index) => sendRequest(index)));
  return responses.map(({ status }) => status).sort();
}
