import { createSecretKey, type KeyObject, randomUUID } from 'node:crypto';
import type { SignedIn, User } from '@planner/plan/api';
import { requests } from '@planner/plan/schema';
import { millisecondsInDay } from 'date-fns/constants';
import jwt from 'jsonwebtoken';
import { accountDeleted, ApiError, input, signedOut } from '@/ApiError';
import { updateRow } from '@/db/queries';
import type { TokenRow, UserRow } from '@/models/rows';
import { publicUser } from '@/models/users';
import type { Caller, Context } from './context';
import type { HealthService } from './HealthService';
import { hashPassword, passwordMatches } from './secrets';

const SIGN_IN_MS = 90 * millisecondsInDay;

export const tokenRowFor = ({ id: email, ownerId, passwordStamp }: UserRow, id: string, dueAt: number): TokenRow => ({
  id,
  ownerId,
  dueAt,
  email,
  passwordStamp,
});

/** Changes the caller's row atomically. If they were deleted meanwhile, their email may now be another account's. */
export async function updateUser(
  { store }: Context,
  caller: Caller,
  change: (user: UserRow) => UserRow | undefined,
): Promise<UserRow> {
  const user = await updateRow(store.users, caller.user.id, (row) =>
    row.ownerId === caller.userId ? change(row) : undefined,
  );
  if (user?.ownerId !== caller.userId) throw signedOut();
  return user;
}

export class AccountService {
  private readonly key: KeyObject;

  constructor(
    private readonly context: Context,
    private readonly health: HealthService,
    jwtSecret: string,
  ) {
    this.key = createSecretKey(jwtSecret, 'utf8');
  }

  async register(body: unknown): Promise<SignedIn> {
    const { store, now, passwordCost } = this.context;
    const { email, password } = input(requests.registration, body);
    await this.health.claimRoom('record', 0);
    const user: UserRow = {
      id: email,
      ownerId: randomUUID(),
      createdAt: new Date(now()).toISOString(),
      defaultUnits: 'metric',
      passwordHash: await hashPassword(password, passwordCost),
      passwordStamp: randomUUID(),
      quota: [],
    };
    if (!(await store.users.insert(user))) {
      throw new ApiError('email_taken', 'That email already has an account. Sign in instead.');
    }
    return this.startSignIn(user);
  }

  async signIn(body: unknown): Promise<SignedIn> {
    const { email, password } = input(requests.signIn, body);
    const user = await this.context.store.users.get(email);
    // An unknown address takes as long as a wrong password.
    if (!user) await hashPassword(password, this.context.passwordCost);
    else if (await passwordMatches(password, user.passwordHash)) return this.startSignIn(user);
    throw new ApiError('wrong_credentials', 'Wrong email or password.');
  }

  signOut(caller: Caller): Promise<void> {
    return this.context.store.signIns.remove(caller.signInId);
  }

  async identify(token: string): Promise<Caller> {
    const { store, now } = this.context;
    const signInId = this.signInIdOf(token);
    const signIn = await store.signIns.get(signInId);
    const user = signIn && signIn.dueAt > now() ? await store.users.get(signIn.email) : undefined;
    if (!signIn || user?.passwordStamp !== signIn.passwordStamp) {
      throw (await store.orphanedSignIns.get(signInId)) ? accountDeleted() : signedOut();
    }
    return { userId: user.ownerId, signInId: signIn.id, user };
  }

  profile(caller: Caller): User {
    return publicUser(caller.user, this.context.now());
  }

  async setPreferences(caller: Caller, body: unknown): Promise<User> {
    const preferences = input(requests.preferences, body);
    const user = await updateUser(this.context, caller, (row) => ({ ...row, ...preferences }));
    return publicUser(user, this.context.now());
  }

  private async startSignIn(user: UserRow): Promise<SignedIn> {
    const { store, now } = this.context;
    const signIn = tokenRowFor(user, randomUUID(), now() + SIGN_IN_MS);
    await store.signIns.insert(signIn);
    const token = jwt.sign({ sid: signIn.id, exp: Math.ceil(signIn.dueAt / 1000) }, this.key, { algorithm: 'HS256' });
    return { token, user: publicUser(user, now()) };
  }

  private signInIdOf(token: string): string {
    try {
      // The stored sign-in has the expiry. A token that is past it may still learn that its account is gone.
      const options = { algorithms: ['HS256' as const], ignoreExpiration: true };
      return String((jwt.verify(token, this.key, options) as jwt.JwtPayload).sid);
    } catch {
      throw signedOut();
    }
  }
}
