import { SECOND_MS } from '@driver-alert/core';
import { createTransport } from 'nodemailer';
import type { Mailer } from './parts';

/** Under the 8 s after which the app gives up, so that it hears why. */
const GREETING_MS = 6 * SECOND_MS;
const SILENCE_MS = 20 * SECOND_MS;

/** The address's query may add any of nodemailer's options. */
export function createSmtpMailer(url: string, from: string): Mailer {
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
  };
}
