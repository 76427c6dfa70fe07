import {route} from '../../../shared/http/route';
import {changeAccess} from './changeAccess';
import {changeProfile, setDoctorAway} from './changeProfile';
import {listColleagues} from './listColleagues';

export const memberRoutes = [
  route('GET /members', (call, {query}) => listColleagues(call, query)),
  route('PATCH /members/:id', (call, {params, body}) => changeAccess(call, params.id, body)),
  route('PATCH /me', (call, {body}) => changeProfile(call, body)),
  route('PATCH /doctors/:id', (call, {params, body}) => setDoctorAway(call, params.id, body)),
];
