import { once } from 'node:events';
import type { AddressInfo } from 'node:net';

import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

import { LOOPBACK_HOST, type RunningService } from '@dev/scripts/lib/loopback';

export interface ReceivedMail {
  recipients: string[];
  subject: string;
  text: string;
}

/** Starts an SMTP server on a free loopback port that passes mail to `onMail` and relays none. */
export async function startSmtpSink(onMail: (mail: ReceivedMail) => void): Promise<RunningService> {
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 1_000,
    onData(stream, session, callback) {
      const recipients = session.envelope.rcptTo.map(({ address }) => address);
      simpleParser(stream).then(({ subject = '', text = '' }) => {
        onMail({ recipients, subject, text });
        callback();
      }, callback);
    },
  });
  smtpServer.on('error', (error) => console.error(`SMTP sink: ${error.message}`));
  const socketServer = smtpServer.listen(0, LOOPBACK_HOST);
  await once(socketServer, 'listening');
  return {
    url: `smtp://${LOOPBACK_HOST}:${(socketServer.address() as AddressInfo).port}`,
    stop: () => new Promise((resolve) => smtpServer.close(() => resolve())),
  };
}
