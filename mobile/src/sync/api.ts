// The server's API as the app sees it. Every call rejects with an ApiError.
import type { Day } from '@loafbook/core/calendar';
import type { ExportLink } from '@loafbook/core/exports/protocol';
import type { ApiErrorCode } from '@loafbook/core/sync/apiErrors';
import type { TotalKind } from '@loafbook/core/finance/tables';
import type { DriverResult } from '@loafbook/core/distribution/driverReport';
import type {
  Dimension,
  TotalsQuery,
  TotalsScope,
  TotalSum,
} from '@loafbook/core/finance/totalsQuery';
import type { HistoryPage, HistoryQuery } from '@loafbook/core/history/entries';
import type { HistoryKind } from '@loafbook/core/history/kinds';
import type { Access } from '@loafbook/core/permissions';
import type { PhotoResponse } from '@loafbook/core/photos/tables';
import type { YieldReport } from '@loafbook/core/production/yieldReport';
import type { Approval, ApprovalRequest } from '@loafbook/core/records/approval';
import type { RecordEnvelope } from '@loafbook/core/records/envelope';
import type { PastStockReport } from '@loafbook/core/stock/pastValuation';
import type {
  PullQuery,
  PullResponse,
  pushRequestSchema,
  PushResponse,
} from '@loafbook/core/sync/protocol';
import type {
  createBakeryRequestSchema,
  CreateBakeryResponse,
  CreateInviteResponse,
  Membership,
  OpenInvite,
  redeemInviteRequestSchema,
  RedeemInviteResponse,
  SignInResponse,
  SyncTime,
} from '@loafbook/core/team/accounts';
import type { z } from 'zod';

/** `unreachable` covers no network, a timeout, and a response that is not from the API. */
export type ApiFailureCode = ApiErrorCode | 'unreachable';

export class ApiError extends Error {
  constructor(
    readonly code: ApiFailureCode,
    message: string
  ) {
    super(message);
  }
}

export type CreateBakeryRequest = z.input<typeof createBakeryRequestSchema>;
export type RedeemInviteRequest = z.input<typeof redeemInviteRequestSchema>;

export interface PushRequest extends z.input<typeof pushRequestSchema> {
  records: RecordEnvelope[];
}

export interface SyncTransport {
  pushRecords(request: PushRequest, signal: AbortSignal): Promise<PushResponse>;
  pullChanges(query: PullQuery, signal: AbortSignal): Promise<PullResponse>;
}

export interface Api extends SyncTransport {
  createApproval(request: ApprovalRequest): Promise<Approval>;
  requestSignInCode(email: string): Promise<void>;
  verifySignInCode(email: string, code: string): Promise<SignInResponse>;
  revokeToken(): Promise<void>;
  /** Leaves the token valid for pushes alone. */
  restrictToken(): Promise<void>;
  getPhoto(photoUrl: string, signal: AbortSignal): Promise<PhotoResponse>;
  /** The link's `url` is absolute. */
  createExportLink(): Promise<ExportLink>;
  setPin(pin: string): Promise<void>;
  getHistory<Kind extends HistoryKind>(
    kind: Kind,
    query: HistoryQuery<Kind>
  ): Promise<HistoryPage<Kind>>;
  getPastStockReport(day: Day): Promise<PastStockReport>;
  getTotals<Kind extends TotalKind, Field extends Dimension<Kind>>(
    query: TotalsQuery<Kind, Field>
  ): Promise<{ sums: TotalSum<Kind, Field>[] }>;
  getYieldReport(scope: TotalsScope): Promise<YieldReport>;
  getDriverReport(scope: TotalsScope): Promise<{ drivers: DriverResult[] }>;
  listMemberships(): Promise<{ memberships: Membership[] }>;
  listSyncTimes(): Promise<{ syncTimes: SyncTime[] }>;
  listInvites(): Promise<{ invites: OpenInvite[] }>;
  createInvite(access: Access): Promise<CreateInviteResponse>;
  mailInvite(code: string, email: string): Promise<void>;
  revokeInvite(inviteId: string): Promise<void>;
  createBakery(request: CreateBakeryRequest): Promise<CreateBakeryResponse>;
  redeemInvite(request: RedeemInviteRequest): Promise<RedeemInviteResponse>;
}

export interface Credentials {
  token?: string;
  bakeryId?: string;
}
