import { createTransport } from 'nodemailer';
import { setting } from '../platform/settings';

export interface MailSender {
  send(message: { to: string; subject: string; text: string }): Promise<void>;
}

export interface SmsSender {
  send(message: { to: string; text: string }): Promise<void>;
}

export function createSmtpSender(): MailSender {
  return {
    async send(message) {
      await createTransport(setting('SMTP_URL')).sendMail({ ...message, from: setting('MAIL_FROM') });
    },
  };
}
