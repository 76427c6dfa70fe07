import {randomUUID} from 'node:crypto';
import axios from 'axios';

import {dateAt} from '../../../contract/rules/calendar';
import {saveSession} from '../../../src/features/session/savedSession';
import {addMember, openSession} from './accountRoutes';
import {answer} from './answer';

const UTC_OFFSET_MIN = 330;
const TABLES =
  'clinics members invites codes messages patients entries visits groups prescriptions centres orders reports';

/**
 * The API held in memory, driven like a test server: `createClinic`, `moveClock`, `messagesTo`.
 * Give `adapter` to a device as its `httpAdapter`.
 */
export const createMemoryApi = () => {
  const data = {
    ...Object.fromEntries(TABLES.split(' ').map(table => [table, []])),
    sessions: new Map(),
    replays: new Map(),
    revision: 0,
  };
  let offsetMs = 0;

  const moment = () => {
    const now = new Date(Date.now() + offsetMs);
    return {data, now, at: now.toISOString(), today: dateAt(now.getTime(), UTC_OFFSET_MIN)};
  };

  const as = token => {
    const call = async (method, url, {body, headers} = {}) => {
      const idempotencyKey = headers?.['idempotency-key'];
      const request = {method: method.toUpperCase(), url, token, body, idempotencyKey};
      const {status, text} = await answer(moment(), request);
      return {status, body: text && JSON.parse(text)};
    };
    const succeed = method => async (url, body) => {
      const reply = await call(method, url, {body});
      if (reply.status >= 400) {
        throw new Error(`${method} ${url} answered ${reply.status}: ${reply.body.code}`);
      }
      return reply.body;
    };
    return {token, call, get: succeed('GET'), post: succeed('POST'), patch: succeed('PATCH')};
  };

  const addPerson = fields => {
    const member = addMember(data, fields);
    return {
      ...member,
      ...as(openSession(moment(), member).token),
      /** Leaves a session on the device, so that the app starts signed in. */
      signInOn: ({secureStore}) =>
        saveSession(secureStore, {
          open: {session: openSession(moment(), member), lastActiveAt: Date.now()},
        }),
    };
  };

  const createClinic = async () => {
    const clinic = {
      id: randomUUID(),
      name: 'Test Clinic',
      timezone: 'Asia/Kolkata',
      utcOffsetMin: UTC_OFFSET_MIN,
      country: 'IN',
      currency: 'INR',
      fees: null,
      logoId: null,
      address: '',
      phone: null,
      avgConsultMin: 10,
      remoteJoin: false,
      tokenSms: false,
      requiresTwoStep: false,
      hasHours: false,
      selfBooking: false,
      selfBookingLimit: 2,
      createdAt: moment().at,
    };
    data.clinics.push(clinic);
    const add = fields => addPerson({clinicId: clinic.id, ...fields});
    const desk = add({role: 'staff', displayName: 'Desk A', isAdmin: true});
    return {
      ...clinic,
      desk,
      doctor: add({role: 'doctor', displayName: 'Doctor A'}),
      addPatient: patient =>
        desk.post('/patients', {name: 'Test Patient', sex: 'f', dob: '1990-04-12', ...patient}),
      linkPatient: async ({id, name}) => add({role: 'patient', patientId: id, displayName: name}),
      addCentre: async (type, name = `Test ${type}`) => {
        const centre = {id: randomUUID(), clinicId: clinic.id, type, name};
        data.centres.push(centre);
        return addPerson({role: 'centre', centreId: centre.id, displayName: `${name} user`});
      },
    };
  };

  const api = {
    /** `down` fails each request at once; `silent` leaves it to time out. */
    connection: 'up',
    /** What the app has sent, such as `GET /queue`. */
    requests: [],
    as,
    anonymous: as(),
    createClinic,
    moveClock: async now => {
      offsetMs = new Date(now).getTime() - Date.now();
    },
    messagesTo: async address => data.messages.filter(({to}) => to === address),
    adapter: async config => {
      const {headers, signal, params} = config;
      const method = config.method.toUpperCase();
      api.requests.push(`${method} ${config.url}`);
      if (api.connection === 'silent') {
        await new Promise((_resolve, reject) => signal.addEventListener('abort', reject));
      }
      if (api.connection === 'down') {
        throw new Error('Network Error');
      }
      const {status, text = ''} = await answer(moment(), {
        method,
        url: axios.getUri({
          url: [config.url, headers.get('X-Search')].filter(Boolean).join('?'),
          params,
        }),
        token: headers.get('Authorization')?.replace('Bearer ', ''),
        idempotencyKey: headers.get('Idempotency-Key'),
        body: typeof config.data === 'string' ? JSON.parse(config.data) : config.data,
      });
      return {config, status, data: text, headers: {'x-server-time': moment().at}};
    },
  };
  return api;
};
