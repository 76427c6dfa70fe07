import {and, eq, inArray} from 'drizzle-orm';
import fc from 'fast-check';
import {expect, test} from 'vitest';

import {auditLog} from '../../../server/src/shared/audit/tables';
import {changeAllergies, editPatient} from '../../../src/features/api/patients/patientWrites';
import {createMachine} from '../../support/createMachine';
import {serverForFile} from '../../support/serverForFile';
import {withoutCatalogue} from './withoutCatalogue';
import {checkInOf, finaliseIn, loseReply, registration, visitOf} from './writes';

const server = await serverForFile();
const SEQUENCES = Number(process.env.SEQUENCES ?? 12);
const SEED = Number(process.env.SEED ?? 1);

const answerWith = status => async config => ({
  config,
  status,
  data: {code: 'server_busy'},
  headers: {'x-server-time': new Date().toISOString()},
});

/** What can befall one try at one write. A crash restarts the app with the request in flight. */
const FATES = {
  delivered: (_config, deliver) => deliver(),
  requestLost: () => Promise.reject(new Error('Network Error')),
  replyLost: loseReply,
  deliveredTwice: async (_config, deliver) => (await Promise.all([deliver(), deliver()]))[1],
  busy: answerWith(503),
  limited: answerWith(429),
  crashBefore: (_config, _deliver, user) => user.crash(),
  crashAfter: (_config, deliver, user) => deliver().then(user.crash),
};

const anyOf = choices => fc.constantFrom(...Object.keys(choices));

const createUser = async (doctor, fates) => {
  const machine = createMachine(withoutCatalogue(server));
  const session = await doctor.get('/auth/session');
  const signIn = async tab =>
    tab.services.session.startSession({
      ...session,
      ...(await doctor.signIn()),
      dataKey: '5a'.repeat(32),
    });
  const opened = [await machine.openTab(), await machine.openTab()];
  await Promise.all(opened.map(signIn));

  let turn = Promise.resolve();
  const user = {
    machine,
    doctor,
    signIn,
    tabs: opened,
    /** The audit entries and wait entries that this device's writes must leave, in order. */
    audits: [],
    checkedInIds: [],
    stuck: [],
    /** A crash waits for the step under way, so that the test knows which writes were accepted. */
    inTurn: step => (turn = turn.then(step)),
    restart: async () => {
      user.tabs = await Promise.all(user.tabs.map(tab => tab.restart()));
    },
    crash: () => user.inTurn(user.restart),
  };
  machine.network = (config, deliver) => {
    const fate = config.headers.get('Idempotency-Key') && fates.shift();
    return FATES[fate || 'delivered'](config, deliver, user);
  };
  return user;
};

const queue = async (user, tab, write, action) => {
  if (tab.status() !== 'signedIn') {
    await user.signIn(tab);
  }
  await tab.enqueue(write);
  if (action) {
    user.audits.push([action, write.body.id ?? write.input.id]);
  }
  return write.input;
};

const register = async (user, tab) => {
  user.patient = await queue(user, tab, registration('Test Patient'), 'patient.registered');
  return user.patient;
};

const STEPS = {
  checkIn: async (user, tab) => {
    const entry = await queue(user, tab, checkInOf(await register(user, tab), user.doctor));
    user.checkedInIds.push(entry.id);
  },
  prescribe: async (user, tab) => {
    const visit = await queue(user, tab, visitOf(await register(user, tab)));
    await queue(user, tab, finaliseIn(visit), 'prescription.sent');
  },
  rename: async (user, tab) => {
    const patient = user.patient ?? (await register(user, tab));
    const changes = {name: `Patient ${user.audits.length}`};
    await queue(user, tab, editPatient({...patient, changes}), 'patient.edited');
  },
  addThenRemoveAllergy: async (user, tab) => {
    const patient = user.patient ?? (await register(user, tab));
    const allergies = change => changeAllergies({...patient, change});
    await queue(user, tab, allergies({add: ['latex']}), 'allergy.added');
    await queue(user, tab, allergies({remove: ['latex']}), 'allergy.removed');
  },
  registerBadly: async (user, tab) => {
    const patient = await queue(user, tab, registration('Test Patient', {phone: '1'}));
    await queue(user, tab, checkInOf(patient, user.doctor));
    user.stuck.push('refused', 'blocked');
  },
  restart: user => user.restart(),
  endSession: (_user, tab) =>
    server.as(tab.services.session.getToken()).call('post', '/auth/logout'),
  signOut: (_user, tab) => tab.services.session.signOut(),
  disconnect: user => user.machine.controls.setOnline(false),
  reconnect: user => user.machine.controls.setOnline(true),
  retry: (_user, tab) => {
    void tab.sendNow();
  },
  letRequestsRun: user => user.doctor.get('/queue'),
};

const drain = async user => {
  user.machine.controls.setOnline(true);
  for (let isDone = false; !isDone;) {
    let tab;
    await user.inTurn(async () => {
      [tab] = user.tabs;
      return tab.status() === 'signedIn' || user.signIn(tab);
    });
    await Promise.race([tab.sendNow(), tab.death]);
    isDone =
      tab === user.tabs[0] &&
      tab.status() === 'signedIn' &&
      tab.unsent().every(({status}) => status !== 'waiting');
  }
};

const AUDITED = [
  'patient.registered',
  'patient.edited',
  'allergy.added',
  'allergy.removed',
  'prescription.sent',
];

const expectEachWriteOnce = async (clinic, users) => {
  const logged = await server.db
    .select()
    .from(auditLog)
    .where(and(eq(auditLog.clinicId, clinic.id), inArray(auditLog.action, AUDITED)))
    .orderBy(auditLog.sequence);
  const {items: entries} = await clinic.desk.get('/queue');

  expect(logged).toHaveLength(users.flatMap(user => user.audits).length);
  expect(entries.map(({token}) => token)).toEqual(
    users.flatMap(user => user.checkedInIds).map((_id, index) => index + 1),
  );
  for (const {audits, checkedInIds, stuck, tabs, signIn} of users) {
    const theirs = logged.filter(({entityId}) => audits.some(([, id]) => id === entityId));
    expect(theirs.map(({action, entityId}) => [action, entityId])).toEqual(audits);
    expect(entries.map(({id}) => id).filter(id => checkedInIds.includes(id))).toEqual(checkedInIds);
    // A tab may learn only now that its session has ended, and a locked tab lists nothing.
    await signIn(tabs[0]);
    expect(tabs[0].unsent().map(({status}) => status)).toEqual(stuck);
  }
};

const anyFates = fc.array(anyOf(FATES), {minLength: 4, maxLength: 16});
const anySteps = fc.array(fc.record({step: anyOf(STEPS), device: fc.nat(1), tab: fc.nat(1)}), {
  minLength: 8,
  maxLength: 24,
});

test('no write is lost, doubled or reordered', {timeout: SEQUENCES * 10_000}, () =>
  fc.assert(
    fc.asyncProperty(anySteps, fc.tuple(anyFates, anyFates), async (steps, fates) => {
      const clinic = await server.createClinic();
      const users = await Promise.all(fates.map(each => createUser(clinic.doctor, [...each])));
      try {
        for (const {step, device, tab} of steps) {
          const user = users[device];
          await user.inTurn(() => STEPS[step](user, user.tabs[tab]));
        }
        await Promise.all(users.map(drain));
        await expectEachWriteOnce(clinic, users);
      } finally {
        users.forEach(user => user.machine.switchOff());
      }
    }),
    {seed: SEED, numRuns: SEQUENCES, endOnFailure: true},
  ),
);
