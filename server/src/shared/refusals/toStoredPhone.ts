import {toE164} from '../../../../contract/rules/toE164';
import {Refusal} from './Refusal';

export const toStoredPhone = (typed: string | null | undefined, country: string) => {
  const phone = typed ? toE164(typed, country) : null;
  if (typed && !phone) {
    throw new Refusal(400, 'phone_invalid', {field: 'phone'});
  }
  return phone;
};
