import { SECOND_MS } from '@driver-alert/core';
import { createTransport } from 'nodemailer';
import type { Mailer } from './parts';

/** Under the 8 s after which the app gives up, so that it hears why. */
const GREETING_MS = 6 * SECOND_MS;
const SILENCE_MS = 20 * SECOND_MS;

interface SmtpMailer extends Mailer {
  /** Connects and logs in, sending nothing. Gives advice for the host, or null if all is well. */
  diagnose(): Promise<string | null>;
}

/** A mail server's own words may quote the login, so the advice goes by the error's code. */
function adviceOn({ code }: NodeJS.ErrnoException): string {
  return code === 'EAUTH'
    ? 'The mail server refuses the user or password.'
    : `Check its host, port and certificate, and whether it takes smtps:// or smtp:// (${code}).`;
}

/** The address's query may add any of nodemailer's options. */
export function createSmtpMailer(url: string, from: string): SmtpMailer {
  const { hostname, password } = new URL(url);
  const isLocal = /^(localhost|127(\.\d+){3}|\[::1\])$/i.test(hostname);
  const transport = createTransport(
    {
      url,
      // A password never crosses the network in the clear.
      requireTLS: password !== '' && !isLocal,
      // A relay on this machine seldom has a certificate in its name, and needs none.
      tls: { rejectUnauthorized: !isLocal },
      dnsTimeout: GREETING_MS,
      connectionTimeout: GREETING_MS,
      greetingTimeout: GREETING_MS,
      socketTimeout: SILENCE_MS,
    },
    { from, headers: { 'auto-submitted': 'auto-generated' } },
  );
  return {
    async send(mail) {
      await transport.sendMail(mail);
    },
    diagnose: () => transport.verify().then(() => null, adviceOn),
  };
}
