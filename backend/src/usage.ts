export const USAGE = `Usage: room-floor-plan-designer [--help]

Serves the API and the web app. Settings come from the environment, or from .env in the working folder.

  PORT              The port to listen on. 3000 by default; 0 takes a free one.
  DATA_DIR          The folder for the SQLite file. By default, one in the user's data folder.
  MONGODB_URI       Keeps everything in this MongoDB database instead.
  PUBLIC_URL        The address that people open. Without it, only this computer is served.
  BIND_ADDRESS      Where to listen once PUBLIC_URL is set. 0.0.0.0 by default.
  TRUST_PROXY       The proxies whose X-Forwarded-For is believed. loopback by default.
  ALLOWED_ORIGINS   Other web origins that may call the API, separated by commas.
  ACCOUNT_LIMIT_MB  How much one account may store. 1000 by default.
  JWT_SECRET        Signs tokens. By default it is made at the first start.
  SMTP_URL          The mail server for password resets.
  MAIL_FROM         The sender of that mail.
  MAIL_TO           "file" writes mail to DATA_DIR/mail.
  BILLING           "test" accepts test purchases once PUBLIC_URL is set.
  DIFFUSION_URL     Your own image generator, for Redesign photo.`;
