import { expect, it, onTestFinished } from 'vitest';

import { startSmtpInbox } from '../../test/smtp-inbox.ts';
import { createSmtpMailer } from './mailer.ts';

const mail = { to: 'ada@example.com', subject: 'Code', text: 'Your code is 123456.' };

it('delivers a mail over SMTP', async () => {
  const inbox = await startSmtpInbox();
  onTestFinished(inbox.stop);

  await createSmtpMailer(inbox.url, 'coach@example.com').sendMail(mail);

  expect(inbox.messages).toEqual([expect.stringMatching(/To: ada@example.com.*Your code is 123456/s)]);
});

it('rejects when the SMTP server is down', async () => {
  const inbox = await startSmtpInbox();
  await inbox.stop();

  await expect(createSmtpMailer(inbox.url, 'coach@example.com').sendMail(mail)).rejects.toThrow(
    'ECONNREFUSED',
  );
});
