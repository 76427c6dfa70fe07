import {type Feature, route} from '../../shared/http/route';
import {drawLetter, listLetters, readLetter} from './readLetters';
import {letterRecord} from './record';
import {signLetter, withdrawLetter} from './writeLetter';

export const lettersFeature: Feature = {
  routes: [
    route('POST /letters', (call, {body}) => signLetter(call, body)),
    route('GET /letters', (call, {query}) => listLetters(call, query)),
    route('GET /letters/:id', (call, {params}) => readLetter(call, params.id)),
    route('GET /letters/:id/pdf', (call, {params, query}) =>
      drawLetter(call, params.id, query.use),
    ),
    route('POST /letters/:id/withdrawal', (call, {params, body}) =>
      withdrawLetter(call, params.id, body.reason),
    ),
  ],
  recordKinds: [letterRecord],
};
