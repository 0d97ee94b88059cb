import { mkdir, rename, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { isLoopbackUrl } from '@planner/plan/api';
import { createTransport } from 'nodemailer';
import type { Log } from '@/log';
import type { Settings } from '@/settings';
import { digestOf, randomSecret } from './secrets';

export interface Mail {
  readonly to: string;
  readonly subject: string;
  readonly text: string;
}

export interface Mailer {
  send(mail: Mail): Promise<void>;
  /** Removes whatever it keeps for that address. */
  forget?(address: string): Promise<void>;
}

const SMTP_LIMIT_MS = 20_000;

/** Keeps the latest mail to each address, as plain text so that its link can be copied. */
function fileMailer(folder: string, log: Log): Mailer {
  const pathFor = (address: string): string => join(folder, `${digestOf(address)}.txt`);
  return {
    async send({ to, subject, text }) {
      await mkdir(folder, { recursive: true });
      const unfinished = join(folder, `.${randomSecret()}`);
      await writeFile(unfinished, `To: ${to}\nSubject: ${subject}\n\n${text}\n`);
      await rename(unfinished, pathFor(to));
      log.info(`Wrote a mail to ${pathFor(to)}`);
    },
    forget: (address) => rm(pathFor(address), { force: true }),
  };
}

function smtpMailer(url: string, from: string): Mailer {
  // The password and the reset link are secrets. Without this, whoever strips STARTTLS on the way can read both.
  const requireTLS = !isLoopbackUrl(url);
  const transport = createTransport({
    url,
    requireTLS,
    connectionTimeout: SMTP_LIMIT_MS,
    socketTimeout: SMTP_LIMIT_MS,
  });
  // As an object, the address is never read as a list or a display name.
  return {
    send: async (mail) => void (await transport.sendMail({ ...mail, from, to: { name: '', address: mail.to } })),
  };
}

export function mailerFor({ smtp, mailToFile, dataDir }: Settings, log: Log): Mailer | undefined {
  if (mailToFile) return fileMailer(join(dataDir, 'mail'), log);
  return smtp && smtpMailer(smtp.url, smtp.from);
}
