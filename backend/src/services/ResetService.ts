import { randomUUID } from 'node:crypto';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { requests } from '@planner/plan/schema';
import { minutesToMilliseconds } from 'date-fns/minutesToMilliseconds';
import { ApiError, input } from '@/ApiError';
import { updateRow } from '@/db/queries';
import type { TokenRow } from '@/models/rows';
import { tokenRowFor } from './AccountService';
import type { Context } from './context';
import type { Mailer } from './mailers';
import type { PendingWork } from './PendingWork';
import { digestOf, hashPassword, randomSecret } from './secrets';

const RESET_MINUTES = 30;

const badReset = (): ApiError =>
  new ApiError('bad_reset', 'This link has expired or has been used. Ask for a new one.');

export class ResetService {
  constructor(
    private readonly context: Context,
    private readonly pending: PendingWork,
  ) {}

  /** The work follows the answer, so that neither its time nor its failure shows who has an account. */
  request(body: unknown, appUrl: string): void {
    const { mailer, log } = this.context;
    const { email } = input(requests.reset, body);
    if (!mailer) throw new ApiError('mail_off', 'This server cannot send mail. Ask the person who runs it.');
    const sending = nextTurn().then(() => this.mailLink(mailer, email, appUrl));
    this.pending.add(sending).catch((error) => log.failure('Sending a reset mail', error));
  }

  /** Whose link this is, if it still works. The link is not used up. */
  async check(body: unknown): Promise<{ email: string }> {
    return { email: (await this.liveReset(input(requests.resetCheck, body).token)).email };
  }

  async confirm(body: unknown): Promise<void> {
    const { store, passwordCost } = this.context;
    const { token, password } = input(requests.resetConfirmation, body);
    const reset = await this.liveReset(token);
    const fresh = { passwordHash: await hashPassword(password, passwordCost), passwordStamp: randomUUID() };
    const user = await updateRow(store.users, reset.email, (row) =>
      row.passwordStamp === reset.passwordStamp ? { ...row, ...fresh } : undefined,
    );
    await store.resets.remove(reset.id);
    if (user?.passwordStamp !== fresh.passwordStamp) throw badReset();
  }

  private async liveReset(token: string): Promise<TokenRow> {
    const { store, now } = this.context;
    const reset = await store.resets.get(digestOf(token.trim()));
    const user = reset && reset.dueAt > now() ? await store.users.get(reset.email) : undefined;
    if (!reset || user?.passwordStamp !== reset.passwordStamp) throw badReset();
    return reset;
  }

  private async mailLink(mailer: Mailer, email: string, appUrl: string): Promise<void> {
    const { store, now } = this.context;
    const user = await store.users.get(email);
    if (!user) return;
    const secret = randomSecret();
    await store.resets.insert(tokenRowFor(user, digestOf(secret), now() + minutesToMilliseconds(RESET_MINUTES)));
    await mailer.send({
      to: email,
      subject: 'Reset your Room Floor Plan Designer password',
      text: [
        `To choose a new password, open this link within ${RESET_MINUTES} minutes:`,
        `${appUrl}/?reset=${secret}`,
        'If you did not ask for this, ignore it. Your password stays as it is.',
      ].join('\n\n'),
    });
  }
}
