import {type Feature, route} from '../../shared/http/route';
import {closeDay} from './closeDay';
import {downloadMonth} from './downloadMonth';
import {readCashBook} from './readCashBook';

export const cashBookFeature: Feature = {
  routes: [
    route('GET /cashbook', (call, {query}) => readCashBook(call, query.date)),
    route('POST /cashbook/closings', (call, {body}) => closeDay(call, body)),
    route('GET /cashbook/spreadsheet', (call, {query}) => downloadMonth(call, query.date)),
  ],
};
