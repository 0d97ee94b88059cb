import { isRecord } from '@planner/plan/schema';
import ipaddr from 'ipaddr.js';
import { ApiError, TooManyRequests } from '@/ApiError';
import type { Caller, Context } from './context';
import { KeyedQueue } from './KeyedQueue';
import { digestOf } from './secrets';

const MISTAKES_PER_ACCOUNT = 10;
const RESET_MAILS_PER_ACCOUNT = 5;
/** Far above what a household makes. */
const PER_ADDRESS = 300;
/** Enough for a school that signs up together behind one address. */
const REGISTRATIONS_PER_ADDRESS = 500;
/** A household's IPv6 network is a /56 at most, and it can use any address in it. */
const NETWORK_BYTES = 7;

/** Who is asking, and what they sent, before it has been checked. */
export interface CountedAttempt {
  readonly ip?: string;
  readonly body: unknown;
}

type LimitedWork<T> = () => Promise<T>;

const addressOf = ({ ip = '' }: CountedAttempt): string =>
  ipaddr.isValid(ip) ? ipaddr.process(ip).toByteArray().slice(0, NETWORK_BYTES).join('.') : ip;
const emailOf = ({ body }: CountedAttempt): string =>
  isRecord(body) && typeof body.email === 'string' ? body.email.trim().toLowerCase().slice(0, 254) : '';

/** A malformed request guesses nothing, and a fault of the server's is not the caller's. */
const isWrongGuess = (error: unknown): boolean => error instanceof ApiError && error.status > 400 && error.status < 500;

/** Limits on guessing, mail and new accounts, counted in the store so that they hold across processes. */
export class RateLimits {
  private readonly signIns = new KeyedQueue();

  constructor(private readonly context: Context) {}

  registration<T>(attempt: CountedAttempt, work: LimitedWork<T>): Promise<T> {
    const address = addressOf(attempt);
    return this.countIfWrong(['register', address], PER_ADDRESS, async () => {
      await this.count(['new account', address], REGISTRATIONS_PER_ADDRESS);
      return work();
    });
  }

  signIn<T>(attempt: CountedAttempt, work: LimitedWork<T>): Promise<T> {
    const [address, email] = [addressOf(attempt), emailOf(attempt)];
    // An attempt counts as wrong until it is answered, so those for one account wait for each other.
    const inTurn = (): Promise<T> =>
      this.signIns.run(`${address} ${email}`, async () => {
        // By address, so that a stranger's guesses cannot lock the owner out. By stamp, so that a reset lifts the limit.
        const stamp = (await this.context.store.users.get(email))?.passwordStamp ?? '';
        return this.countIfWrong(['password', address, email, stamp], MISTAKES_PER_ACCOUNT, work);
      });
    return this.countIfWrong(['sign-in', address], PER_ADDRESS, inTurn);
  }

  async resetMail<T>(attempt: CountedAttempt, work: () => T): Promise<T> {
    await this.count(['reset', addressOf(attempt)], PER_ADDRESS);
    await this.count(['mail', emailOf(attempt)], RESET_MAILS_PER_ACCOUNT);
    return work();
  }

  async resetLink<T>(attempt: CountedAttempt, work: LimitedWork<T>): Promise<T> {
    await this.count(['reset link', addressOf(attempt)], PER_ADDRESS);
    return work();
  }

  accountDeletion<T>({ userId }: Caller, work: LimitedWork<T>): Promise<T> {
    return this.countIfWrong(['deletion', userId], MISTAKES_PER_ACCOUNT, work);
  }

  /** Keys are hashed, so that the store holds no addresses. */
  private async count(key: readonly string[], limit: number): Promise<void> {
    const { consumedPoints, msBeforeNext } = await this.context.store.counters.penalty(digestOf(...key));
    if (consumedPoints <= limit) return;
    const waitS = Math.max(1, Math.ceil(msBeforeNext / 1000));
    const wait = waitS > 60 ? `${Math.ceil(waitS / 60)} minutes` : 'a minute';
    throw new TooManyRequests(`Too many attempts. Try again in ${wait}.`, waitS);
  }

  /** Counts first and gives back afterwards, so that attempts made at once cannot pass the limit together. */
  private async countIfWrong<T>(key: readonly string[], limit: number, work: LimitedWork<T>): Promise<T> {
    await this.count(key, limit);
    let isWrong = false;
    try {
      return await work();
    } catch (error) {
      isWrong = isWrongGuess(error);
      throw error;
    } finally {
      if (!isWrong) await this.context.store.counters.reward(digestOf(...key));
    }
  }
}
