import {createTransport} from 'nodemailer';

export type Mail = {to: string; subject: string; text: string; html: string};
export type Mailer = (mail: Mail) => Promise<void>;

const TIMEOUT_MS = 15_000;

export const createSmtpMailer = (url: string, from: string): Mailer => {
  const transport = createTransport({
    url,
    connectionTimeout: TIMEOUT_MS,
    socketTimeout: TIMEOUT_MS,
  });
  return async mail => {
    await transport.sendMail({...mail, from});
  };
};
