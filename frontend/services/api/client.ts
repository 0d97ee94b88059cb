import type {
  DesignSummary,
  LinkState,
  SharedDesign,
  Redesign,
  RedesignRequest,
  SignedIn,
  TracedPlan,
  Unsaved,
  User,
} from '@planner/plan/api';
import { AI_TIME_LIMIT_MS } from '@planner/plan/model';
import { isRecord } from '@planner/plan/schema';
import type { AxiosRequestConfig } from 'axios';
import { UNREACHABLE } from './failures';
import { http } from './http';

export interface Credentials {
  readonly email: string;
  readonly password: string;
}

type Endpoint = `${'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE'} /${string}`;

/**
 * A Wi-Fi login page answers 200 to anything. So each call names what marks our server's reply: a field of its body, or
 * its status if it has no body. Any other reply is a network failure.
 */
async function call<Reply = void>(
  route: Endpoint,
  mark: keyof Reply | 202 | 204,
  config?: AxiosRequestConfig,
): Promise<Reply> {
  const [method, url] = route.split(' ');
  const { status, data } = await http.request({ ...config, method, url });
  if (typeof mark === 'number' ? status === mark : isRecord(data) && mark in data) return data;
  throw new Error(UNREACHABLE);
}

/** The server stops a run at its limit and says so. The app waits long enough to hear that. */
const aiRun = (data: object, key: string): AxiosRequestConfig => ({
  data,
  timeout: AI_TIME_LIMIT_MS + 15_000,
  headers: { 'Idempotency-Key': key },
});

/** The server's calls, but for those that sync designs, which are in `sync/transport.ts`. */
export const api = {
  register: (data: Credentials) => call<SignedIn>('POST /auth/register', 'token', { data }),
  login: (data: Credentials) => call<SignedIn>('POST /auth/login', 'token', { data }),
  logout: (config: AxiosRequestConfig) => call('POST /auth/logout', 204, config),
  requestReset: (email: string) => call('POST /auth/reset', 202, { data: { email } }),
  checkReset: (token: string) => call<{ email: string }>('POST /auth/reset/check', 'email', { data: { token } }),
  confirmReset: (token: string, password: string) =>
    call('POST /auth/reset/confirm', 204, { data: { token, password } }),
  user: (config?: AxiosRequestConfig) => call<User>('GET /me', 'entitlement', config),
  updateUser: (data: Pick<User, 'defaultUnits'>) => call<User>('PATCH /me', 'entitlement', { data }),
  deleteAccount: (password: string) => call('DELETE /account', 204, { data: { password } }),

  link: (designId: string) => call<LinkState>(`GET /designs/${designId}/link`, 'url'),
  makeLink: (designId: string) => call<LinkState>(`PUT /designs/${designId}/link`, 'url'),
  deleteLink: (designId: string) => call(`DELETE /designs/${designId}/link`, 204),
  sharedDesign: (secret: string) => call<SharedDesign>(`GET /shared/${secret}`, 'floors'),

  billing: () => call<{ testPurchases: boolean }>('GET /billing', 'testPurchases'),
  redeem: (receipt: string) => call<User>('POST /billing/receipts', 'entitlement', { data: { receipt } }),

  upload: (data: FormData, config: AxiosRequestConfig) =>
    call<{ url: string }>('POST /media', 'url', {
      ...config,
      data,
      headers: { ...config.headers, 'Content-Type': 'multipart/form-data' },
    }),
  setThumbnail: ({ id, version }: DesignSummary, url: string, config: AxiosRequestConfig) =>
    call(`PUT /designs/${id}/thumbnail`, 204, { ...config, data: { url, version } }),

  ai: () => call<{ redesigner: 'generator' | 'preview' }>('GET /ai', 'redesigner'),
  importPlan: (imageUrl: string, key: string) =>
    call<TracedPlan>('POST /ai/plan-import', 'underlay', aiRun({ imageUrl }, key)),
  redesign: (request: RedesignRequest, key: string) =>
    call<Redesign>('POST /ai/redesign', 'resultUrl', aiRun(request, key)),
  unsaved: <Result>(kind: 'plan-import' | 'redesign') => call<Unsaved<Result>>(`GET /ai/${kind}/unsaved`, 'isRunning'),

  gallery: (designId: string) => call<{ redesigns: Redesign[] }>(`GET /designs/${designId}/redesigns`, 'redesigns'),
  fileRedesign: (id: string, designId: string) =>
    call<Redesign>(`PATCH /redesigns/${id}`, 'id', { data: { designId } }),
  deleteRedesign: (id: string) => call(`DELETE /redesigns/${id}`, 204),
};
