import { once } from 'node:events';
import { text } from 'node:stream/consumers';

import { SMTPServer } from 'smtp-server';
import { z } from 'zod';

export interface SmtpInbox {
  url: string;
  /** Raw messages with their headers, oldest first. */
  messages: string[];
  stop(): Promise<void>;
}

/** Starts a real SMTP server on a loopback port. */
export async function startSmtpInbox(): Promise<SmtpInbox> {
  const messages: string[] = [];
  const smtpServer = new SMTPServer({
    disabledCommands: ['STARTTLS', 'AUTH'],
    disableReverseLookup: true,
    async onData(stream, _session, callback) {
      messages.push(await text(stream));
      callback();
    },
  });
  await once(smtpServer.listen(0, '127.0.0.1'), 'listening');
  const { port } = z.object({ port: z.number() }).parse(smtpServer.server.address());
  return {
    url: `smtp://127.0.0.1:${port}`,
    messages,
    stop: () => new Promise((resolve) => smtpServer.close(resolve)),
  };
}
