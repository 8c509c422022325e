import type { Mail } from '@driver-alert/server/parts';

export const codeIn = (mailText: string): string => /[#&]code=(\w+)/.exec(mailText)?.[1] ?? '';

/** A mailer that keeps what it is given. */
export function createMailbox() {
  const mails: Mail[] = [];
  const mailsTo = (email: string) => mails.filter(({ to }) => to === email);
  return {
    mails,
    mailsTo,
    send: (mail: Mail) => Promise.resolve(void mails.push(mail)),
    lastCode: (email: string) => codeIn(mailsTo(email).at(-1)?.text ?? ''),
  };
}
