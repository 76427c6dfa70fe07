import type {SmsWording} from './wordSms';

/** `id` stays the same when a message is tried again, so a gateway can drop a repeat. */
export type Sms = {id: string; to: string} & SmsWording;
export type SmsSender = (sms: Sms) => Promise<void>;

const TIMEOUT_MS = 15_000;

export const createSmsGateway =
  (url: string, token?: string): SmsSender =>
  async ({id, to, text, template, language, values}) => {
    const response = await fetch(url, {
      method: 'POST',
      headers: {
        'content-type': 'application/json',
        'idempotency-key': id,
        ...(token && {authorization: `Bearer ${token}`}),
      },
      body: JSON.stringify({to, text, template, language, values}),
      redirect: 'error',
      signal: AbortSignal.timeout(TIMEOUT_MS),
    });
    await response.body?.cancel();
    if (!response.ok) {
      throw Object.assign(new Error('The SMS gateway refused'), {code: response.status});
    }
  };
