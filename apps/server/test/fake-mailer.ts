import type { Mail, Mailer } from '../src/mail/mailer.ts';

export interface FakeMailer extends Mailer {
  /** Returns the code in the latest mail to `email`. */
  getSignInCode(email: string): string;
}

export function createFakeMailer(): FakeMailer {
  const sentMails: Mail[] = [];
  return {
    async sendMail(mail) {
      sentMails.push(mail);
    },
    getSignInCode(email) {
      const code = sentMails.findLast((mail) => mail.to === email)?.text.match(/\d{6}/)?.[0];
      if (!code) throw new Error(`no sign-in code was sent to ${email}`);
      return code;
    },
  };
}
