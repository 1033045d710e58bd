import type { Mailer } from '../../functions/src/auth/mailer';
import { createSmtpMailer } from '../../functions/src/auth/smtpMailer';
import { DEV_PORTS, LOOPBACK_HOST } from '../addresses';

/** The production SMTP mailer, pointed at the local inbox. */
export async function loadInboxMailer(): Promise<Mailer> {
  return createSmtpMailer({
    host: LOOPBACK_HOST,
    port: DEV_PORTS.smtp,
    from: 'Greenpen <sign-in@greenpen.test>',
  });
}
