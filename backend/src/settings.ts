import { resolve } from 'node:path';
import envPaths from 'env-paths';
import express from 'express';

export interface Settings {
  readonly host: string;
  readonly port: number;
  readonly dataDir: string;
  readonly mongoUri?: string;
  /** Set in served mode, and absent in local mode. */
  readonly publicUrl?: string;
  readonly jwtSecret?: string;
  readonly diffusionUrl?: string;
  readonly smtp?: { readonly url: string; readonly from: string };
  readonly mailToFile: boolean;
  readonly testPurchases: boolean;
  readonly accountLimitBytes: number;
  readonly allowedOrigins: readonly string[];
  /** Their addresses, or how many there are in a row. */
  readonly trustedProxies: string | number;
}

type Environment = Readonly<Record<string, string | undefined>>;

const LOOPBACK = '127.0.0.1';
const WEB = ['http:', 'https:'];

function proxiesFrom(text: string): Settings['trustedProxies'] {
  const proxies = /^\d+$/.test(text) ? Number(text) : text;
  try {
    express().set('trust proxy', proxies);
    return proxies;
  } catch {
    throw new Error('TRUST_PROXY must be addresses or subnets, separated by commas, or a number of proxies.');
  }
}

/** Throws an error that names the setting at fault. */
export function readSettings(environment: Environment): Settings {
  const text = (name: string): string | undefined => environment[name]?.trim() || undefined;
  const address = (name: string, protocols: readonly string[], value = text(name)): string | undefined => {
    if (value === undefined || (URL.canParse(value) && protocols.includes(new URL(value).protocol))) {
      return value?.replace(/\/+$/, '');
    }
    throw new Error(`${name} must be an address that starts with ${protocols.map((p) => `${p}//`).join(' or ')}`);
  };
  const isSetTo = (name: string, word: string): boolean => {
    if (text(name) && text(name)?.toLowerCase() !== word) throw new Error(`${name} must be "${word}" or unset.`);
    return text(name) !== undefined;
  };

  const port = Number(text('PORT') ?? 3000);
  if (!Number.isInteger(port) || port < 0 || port > 65_535) throw new Error('PORT must be a number from 0 to 65535.');
  const accountLimitMb = Number(text('ACCOUNT_LIMIT_MB') ?? 1_000);
  if (!Number.isInteger(accountLimitMb) || accountLimitMb < 1) {
    throw new Error('ACCOUNT_LIMIT_MB must be a whole number of megabytes, such as 1000.');
  }
  const publicUrl = address('PUBLIC_URL', WEB);
  if (publicUrl && /[?#]/.test(publicUrl)) throw new Error('PUBLIC_URL must not have a ? or # part.');
  const smtpUrl = address('SMTP_URL', ['smtp:', 'smtps:']);
  const sender = text('MAIL_FROM') ?? `no-reply@${publicUrl ? new URL(publicUrl).hostname : 'localhost'}`;
  const origins = text('ALLOWED_ORIGINS')?.match(/[^,\s]+/g) ?? [];

  return {
    host: publicUrl ? (text('BIND_ADDRESS') ?? '0.0.0.0') : LOOPBACK,
    port,
    dataDir: resolve(text('DATA_DIR') ?? envPaths('room-floor-plan-designer', { suffix: '' }).data),
    mongoUri: text('MONGODB_URI'),
    publicUrl,
    jwtSecret: text('JWT_SECRET'),
    diffusionUrl: address('DIFFUSION_URL', WEB),
    smtp: publicUrl && smtpUrl ? { url: smtpUrl, from: sender } : undefined,
    mailToFile: isSetTo('MAIL_TO', 'file') || !publicUrl,
    testPurchases: isSetTo('BILLING', 'test') || !publicUrl,
    accountLimitBytes: accountLimitMb * 1_000_000,
    allowedOrigins: [publicUrl, ...origins.map((origin) => address('ALLOWED_ORIGINS', WEB, origin))].flatMap((url) =>
      url ? new URL(url).origin : [],
    ),
    trustedProxies: proxiesFrom(text('TRUST_PROXY') ?? 'loopback'),
  };
}
