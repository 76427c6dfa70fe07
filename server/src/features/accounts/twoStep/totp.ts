import {Secret, TOTP} from 'otpauth';

export const newTotpSecret = () => new Secret().base32;

export const toTotpUri = (secret: string, label: string) =>
  new TOTP({issuer: 'Turnwell', label, secret}).toString();

/** The 30-second step that the code belongs to, allowing one either way for a phone's clock. */
export const findTotpStep = (secret: string, code: string, now: Date) => {
  const totp = new TOTP({secret});
  const timestamp = now.getTime();
  // The library throws on text whose bytes outnumber its characters.
  const drift = /^\d+$/.test(code) ? totp.validate({token: code, timestamp, window: 1}) : null;
  return drift === null ? undefined : totp.counter({timestamp}) + drift;
};
