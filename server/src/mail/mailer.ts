import { createTransport } from 'nodemailer';

import type { Config } from '../config';

export interface MailMessage {
  to: string;
  subject: string;
  text: string;
}

export interface Mailer {
  sendMail(message: MailMessage): Promise<unknown>;
}

export function createMailer(config: Config): Mailer {
  return createTransport(config.smtpUrl, { from: config.mailFrom });
}
