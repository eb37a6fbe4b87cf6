// The API over HTTP.
import type { ExportLink } from '@loafbook/core/exports/protocol';
import { API_ERROR_STATUSES, type ApiErrorCode } from '@loafbook/core/sync/apiErrors';
import axios, { type AxiosRequestConfig } from 'axios';
import { z } from 'zod';

import { ApiError, type Api, type Credentials } from './api';

const REQUEST_TIMEOUT_MS = 30_000;
/** Allows for a full snapshot page on a 2G connection. */
const PULL_TIMEOUT_MS = 60_000;
/** Short, because a buyer is waiting and the device may be able to check the PIN itself. */
const APPROVAL_TIMEOUT_MS = 8000;

const errorBodySchema = z.object({
  code: z.enum(Object.keys(API_ERROR_STATUSES) as ApiErrorCode[]),
  message: z.string(),
});

/** Trusts only the API's own error body, so that a proxy's 401 signs nobody out. */
function toApiError(error: unknown): ApiError {
  const response = axios.isAxiosError(error) ? error.response : undefined;
  const body = errorBodySchema.safeParse(response?.data);
  if (body.success) return new ApiError(body.data.code, body.data.message);
  // A reverse proxy may have a lower body limit than the API.
  const isTooLarge = response?.status === API_ERROR_STATUSES.payload_too_large;
  return new ApiError(isTooLarge ? 'payload_too_large' : 'unreachable', String(error));
}

export function createHttpApi(serverUrl: string, { token, bakeryId }: Credentials): Api {
  const client = axios.create({
    baseURL: serverUrl,
    timeout: REQUEST_TIMEOUT_MS,
    headers: { Authorization: token && `Bearer ${token}`, 'X-Bakery-Id': bakeryId },
    // Strict parsing turns a captive portal's HTML page into a failure.
    responseType: 'json',
    transitional: { silentJSONParsing: false },
  });

  async function sendRequest<Body>(config: AxiosRequestConfig): Promise<Body> {
    try {
      return (await client.request<Body>(config)).data;
    } catch (error) {
      throw toApiError(error);
    }
  }

  function postJson<Body>(url: string, data: object, signal?: AbortSignal): Promise<Body> {
    return sendRequest({ method: 'POST', url, data, signal });
  }

  return {
    createApproval: (data) =>
      sendRequest({ method: 'POST', url: '/approvals', data, timeout: APPROVAL_TIMEOUT_MS }),
    requestSignInCode: (email) => postJson('/auth/sign-in', { email }),
    verifySignInCode: (email, code) => postJson('/auth/sign-in', { email, code }),
    revokeToken: () => postJson('/auth/sign-out', {}),
    restrictToken: () => postJson('/auth/sign-out', { pushOnly: true }),
    getPhoto: (url, signal) => sendRequest({ url, signal }),
    async createExportLink() {
      const link = await postJson<ExportLink>('/exports', {});
      return { ...link, url: client.getUri({ url: link.url }) };
    },
    setPin: (pin) => postJson('/auth/pin', { pin }),
    getHistory: (kind, params) => sendRequest({ url: `/history/${kind}`, params }),
    getPastStockReport: (day) => sendRequest({ url: '/reports/stock', params: { day } }),
    getTotals: (query) =>
      sendRequest({
        url: '/reports/totals',
        params: { ...query, groupFields: query.groupFields.join() },
      }),
    getYieldReport: (params) => sendRequest({ url: '/reports/yield', params }),
    getDriverReport: (params) => sendRequest({ url: '/reports/drivers', params }),
    listMemberships: () => sendRequest({ url: '/memberships' }),
    listSyncTimes: () => sendRequest({ url: '/members/sync-times' }),
    listInvites: () => sendRequest({ url: '/invites' }),
    createInvite: (access) => postJson('/invites', access),
    mailInvite: (code, email) => postJson('/invites/mail', { code, email }),
    revokeInvite: (inviteId) => postJson('/invites/revoke', { inviteId }),
    createBakery: (request) => postJson('/bakeries', request),
    redeemInvite: (request) => postJson('/invites/redeem', request),
    pushRecords: (request, signal) => postJson('/sync/push', request, signal),
    pullChanges(query, signal) {
      const timeout = query.wait ? query.wait * 1000 + REQUEST_TIMEOUT_MS : PULL_TIMEOUT_MS;
      return sendRequest({ url: '/sync', params: query, signal, timeout });
    },
  };
}
