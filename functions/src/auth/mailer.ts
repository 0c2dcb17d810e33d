import { EMAIL_CODE_POLICY } from '@domain/auth';
import * as logger from 'firebase-functions/logger';
import { defineSecret, defineString } from 'firebase-functions/params';
import { createTransport } from 'nodemailer';
import { z } from 'zod';
import { createRefusal } from '../shared/callable';

export const smtpUrl = defineSecret('SMTP_URL');
const mailFrom = defineString('MAIL_FROM');

// The error's message is omitted from logs because it can contain the recipient's address.
const loggableErrorSchema = z.object({ code: z.string(), responseCode: z.number() }).partial();

export async function sendCodeEmail(email: string, code: string): Promise<void> {
  try {
    await createTransport(smtpUrl.value()).sendMail({
      from: mailFrom.value(),
      to: { name: '', address: email },
      subject: `${code} is your Tagora code`,
      text: [
        `Your Tagora code is ${code}.`,
        `It works once, for the next ${EMAIL_CODE_POLICY.expiryMinutes} minutes.`,
        "If you didn't ask for it, you can ignore this email.",
      ].join('\n\n'),
    });
  } catch (error) {
    logger.error('SMTP delivery failed', loggableErrorSchema.safeParse(error).data);
    throw createRefusal('mail failed');
  }
}
