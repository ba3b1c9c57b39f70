import { readFileSync } from 'node:fs';

import { expect } from '@playwright/test';

import type { ReceivedMail } from '@dev/mail/smtpSink';

import { getTestEnvironment } from './environment';

/** Returns the mails that the SMTP sink has received for `recipient`, oldest first. */
function readMails(recipient: string): ReceivedMail[] {
  // The last element is empty, or a line that the sink is still writing.
  const lines = readFileSync(getTestEnvironment().mailFile, 'utf8').split('\n').slice(0, -1);
  return lines
    .map((line): ReceivedMail => JSON.parse(line))
    .filter((mail) => mail.recipients.includes(recipient));
}

/** Waits for the mail to `recipient` at the zero-based `index`. */
async function waitForMail(recipient: string, index = 0): Promise<ReceivedMail> {
  await expect.poll(() => readMails(recipient).length).toBeGreaterThan(index);
  return readMails(recipient)[index]!;
}

/** Waits for the mail to `recipient` at `index` and returns its 6-digit code. */
export async function waitForMailedCode(recipient: string, index = 0): Promise<string> {
  const { text } = await waitForMail(recipient, index);
  const code = /\b\d{6}\b/.exec(text)?.[0];
  if (!code) throw new Error(`Mail ${index} to ${recipient} has no 6-digit code: ${text}`);
  return code;
}
