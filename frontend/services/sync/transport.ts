import type { ErrorBody } from '@planner/plan/api';
import { migrate } from '@planner/plan/schema';
import type { AxiosRequestConfig } from 'axios';
import { errorIn, UNREACHABLE } from '../api/failures';
import { uploadTimeLimitMs } from '../api/timeLimit';
import { isDesign, isPage, isSummary } from './guards';
import { type PutAnswer, SyncFailure, type Transport } from './types';

interface Reply {
  readonly status: number;
  readonly data: unknown;
  readonly error?: ErrorBody['error'];
}

const notOurAnswer = (): SyncFailure => new SyncFailure('unreachable', UNREACHABLE);

function refusalIn({ status, data, error }: Reply): Exclude<PutAnswer, { kind: 'saved' }> {
  // A proxy in front of the server may set a smaller limit, and refuses in its own words.
  if (status === 413 && !error) return { kind: 'refused', reason: 'It is too large to upload.', needsPro: false };
  if (!error) throw notOurAnswer();
  if (error.code === 'deleted') return { kind: 'deleted' };
  const { current } = data as { current?: unknown };
  if (status === 409 && isDesign(current)) return { kind: 'conflict', current: migrate(current) };
  return { kind: 'refused', reason: error.message, needsPro: status === 402 };
}

/** Believes only answers that are shaped like our server's. */
export function transportOver(
  send: (request: AxiosRequestConfig) => Promise<Pick<Reply, 'status' | 'data'>>,
): Transport {
  async function ask(config: AxiosRequestConfig): Promise<Reply> {
    const { status, data } = await send({ ...config, validateStatus: null }).catch(() => {
      throw notOurAnswer();
    });
    const error = errorIn(data);
    if (status === 429) throw new SyncFailure('busy', 'The server is busy.');
    // A proxy answers 502 to 504 in its own words when it cannot reach the server.
    if (status > 500 && !error) throw notOurAnswer();
    if (status >= 500) throw new SyncFailure('serverError', error?.message ?? 'The server has a problem.');
    if (status === 401 && error) throw new SyncFailure('signedOut', error.message);
    return { status, data, error };
  }

  return {
    async list(cursor) {
      const { data } = await ask({ url: '/designs', params: { cursor } });
      if (isPage(data)) return data;
      throw notOurAnswer();
    },

    async summary(id) {
      const { data } = await ask({ url: `/designs/${id}/summary` });
      return isSummary(data) ? data : undefined;
    },

    async fetch(id) {
      const { status, data, error } = await ask({ url: `/designs/${id}` });
      if (isDesign(data) && data.id === id) return migrate(data);
      if (status === 404 && error) return undefined;
      throw isSummary(data) || error ? new SyncFailure('busy', 'This design cannot be read.') : notOurAnswer();
    },

    async put(design, idempotencyKey) {
      const headers = { 'Idempotency-Key': idempotencyKey };
      const timeout = uploadTimeLimitMs(JSON.stringify(design).length);
      const reply = await ask({ method: 'PUT', url: `/designs/${design.id}`, data: design, headers, timeout });
      const { data } = reply;
      return isSummary(data) && data.id === design.id ? { kind: 'saved', version: data.version } : refusalIn(reply);
    },

    async remove(id, version) {
      const reply = await ask({ method: 'DELETE', url: `/designs/${id}`, params: { version } });
      return reply.status === 204 || (reply.status === 404 && reply.error) ? { kind: 'deleted' } : refusalIn(reply);
    },
  };
}
