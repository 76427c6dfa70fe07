import {createHash, randomInt, randomUUID} from 'node:crypto';

import {CLINICAL_SESSION_MS} from '../../../contract/rules/sessionLimits';
import {sessionSchema, TEAM} from '../../../contract/schemas/accounts';
import {codeRequestInput, codeSignInInput, loginInput} from '../../../contract/schemas/signIn';
import {Refusal} from '../../../server/src/shared/refusals/Refusal';
import {EVERYONE, insert, page} from './records';

export const addMember = (data, fields) => {
  data.members.push({
    id: randomUUID(),
    userId: randomUUID(),
    email: `${randomUUID()}@example.com`,
    password: 'a test password',
    clinicId: null,
    centreId: null,
    patientId: null,
    defaultPharmacyId: null,
    paper: 'a4',
    letterhead: null,
    signatureId: null,
    alwaysPrints: false,
    isAdmin: false,
    placeName: 'Test Clinic',
    qualification: '',
    registrationNumber: '',
    ...fields,
  });
  return data.members.at(-1);
};

const detailsOf = ({data, today}, member) => {
  const clinic = data.clinics.find(({id}) => id === member?.clinicId);
  const doctors = data.members
    .filter(({role, clinicId}) => role === 'doctor' && clinicId === clinic?.id)
    .map(doctor => ({...doctor, awayUntil: null}));
  return {
    member,
    memberships: member ? [member] : [],
    clinic: clinic ? {...clinic, today, doctors} : null,
  };
};

export const openSession = (call, member) => {
  const token = randomUUID();
  call.data.sessions.set(token, {member, activeAt: call.now});
  return sessionSchema.parse({
    ...detailsOf(call, member),
    token,
    dataKey: member && createHash('sha256').update(member.id).digest('hex'),
    cacheVersion: member && member.id,
    endsAt: new Date(call.now.getTime() + CLINICAL_SESSION_MS).toISOString(),
  });
};

const take = (rows, isWanted, refusalCode) => {
  const index = rows.findIndex(isWanted);
  if (index < 0) {
    throw new Refusal(401, refusalCode);
  }
  return rows.splice(index, 1)[0];
};

export const accountRoutes = {
  'POST /auth/login': {
    body: loginInput,
    handle: (call, {email, password}) => {
      const isTheirs = member => member.email === email && member.password === password;
      return openSession(call, take([...call.data.members], isTheirs, 'sign_in_refused'));
    },
  },
  'POST /auth/otp/request': {
    body: codeRequestInput,
    handle: (call, {phone}) => {
      const code = String(randomInt(100_000, 1_000_000));
      if (call.data.patients.some(patient => patient.phone === phone)) {
        call.data.codes.push({phone, code});
        call.data.messages.unshift({channel: 'sms', to: phone, text: code});
      }
      call.status = 202;
    },
  },
  'POST /auth/otp/verify': {
    body: codeSignInInput,
    handle: (call, {phone, code}) => {
      take(call.data.codes, sent => sent.phone === phone && sent.code === code, 'code_wrong');
      return openSession(call, null);
    },
  },
  'POST /invites': {
    allow: TEAM,
    handle: (call, {email, role}) => {
      const token = randomUUID();
      call.data.messages.unshift({channel: 'mail', to: email, text: `token=${token}`});
      return {id: insert(call, call.data.invites, {email, role, token}).id};
    },
  },
  'POST /auth/invite/accept': {
    handle: (call, {token, displayName, password}) => {
      const invite = take(call.data.invites, sent => sent.token === token, 'invite_expired');
      const {email, role, clinicId} = invite;
      return openSession(
        call,
        addMember(call.data, {email, role, clinicId, displayName, password}),
      );
    },
  },
  'GET /auth/session': {allow: EVERYONE, handle: call => detailsOf(call, call.member)},
  'POST /auth/activity': {allow: EVERYONE, handle: () => {}},
  'POST /auth/logout': {
    allow: EVERYONE,
    handle: call => {
      call.data.sessions.delete(call.token);
    },
  },
  'GET /clinic': {allow: [...TEAM, 'patient'], handle: call => detailsOf(call, call.member).clinic},
  'GET /notices': {
    allow: EVERYONE,
    handle: () => ({...page([]), unreadCount: 0, wantsBanners: true}),
  },
};
