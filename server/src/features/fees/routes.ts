import {type Feature, route} from '../../shared/http/route';
import {countryChanging} from '../clinics/hooks';
import {changeCurrency, changeFees} from './changeFees';

export const feesFeature: Feature = {
  routes: [route('PATCH /fees', (call, {body}) => changeFees(call, body))],
  listeners: [countryChanging.listen(changeCurrency)],
};
