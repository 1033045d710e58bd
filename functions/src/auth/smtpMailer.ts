import { createTransport } from 'nodemailer';

import type { Mailer } from './mailer';

const IMPLICIT_TLS_PORT = 465;
const SMTP_TIMEOUT_MS = 15_000;

interface SmtpOptions {
  host: string;
  port: number;
  from: string;
  auth?: { user: string; pass: string };
}

export function createSmtpMailer({ host, port, from, auth }: SmtpOptions): Mailer {
  return createTransport(
    {
      host,
      port,
      auth,
      secure: port === IMPLICIT_TLS_PORT,
      // A password is never sent over a connection that STARTTLS failed to encrypt.
      requireTLS: auth !== undefined,
      connectionTimeout: SMTP_TIMEOUT_MS,
      greetingTimeout: SMTP_TIMEOUT_MS,
      socketTimeout: SMTP_TIMEOUT_MS,
    },
    { from },
  );
}
