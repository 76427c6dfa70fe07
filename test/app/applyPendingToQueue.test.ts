import {
  applyEntryChange,
  applyCheckIn,
  applyFinish,
  inQueueOrder,
} from '../../src/features/api/queue/applyPendingToQueue';

const QUEUED_AT = '2027-01-07T10:00:00.000Z';
const entry = (id, token) => ({
  id,
  token,
  orderKey: token,
  doctorId: 'A',
  patientId: id,
  status: 'waiting',
  visitId: null,
});
const STORED = [entry('a', 1), entry('b', 2), entry('c', 3)];
const write = (input, more) => ({
  input,
  key: 'key',
  status: 'waiting',
  queuedAt: QUEUED_AT,
  ...more,
});

test('an unsent check-in has no token, and is drawn once when the server has it', () => {
  const input = {id: 'd', doctorId: 'A', patientId: 'd'};
  expect(applyCheckIn(STORED, write(input))[3]).toMatchObject({token: 0, joiningKey: 'key'});
  const reply = entry('d', 4);
  const sent = write(input, {status: 'sent', reply});
  expect(applyCheckIn(applyCheckIn(STORED, sent), sent)).toEqual([...STORED, reply]);
});

test('checking in someone who is already waiting adds nothing', () => {
  expect(applyCheckIn(STORED, write({id: 'd', doctorId: 'A', patientId: 'b'}))).toEqual(STORED);
});

test("an unsent opening gives way to the desk's no-show", () => {
  const opening = write({id: 'a', change: {status: 'in_consultation', visitId: 'v'}});
  const opened = applyEntryChange(STORED, opening);
  expect(opened[0]).toMatchObject({status: 'in_consultation', calledAt: QUEUED_AT, isUnsent: true});
  expect(applyFinish(opened, write({visitId: 'v'}))[0].status).toBe('done');
  expect(applyEntryChange([{...STORED[0], status: 'no_show'}], opening)[0].status).toBe('no_show');
});

test('an unsent reorder and transfer show at once', () => {
  const reordered = applyEntryChange(STORED, write({id: 'c', change: {beforeId: 'a'}}));
  expect(inQueueOrder(reordered).map(({token}) => token)).toEqual([3, 1, 2]);
  expect(applyEntryChange([STORED[0]], write({id: 'a', change: {doctorId: 'B'}}))).toMatchObject([
    {doctorId: 'A', status: 'removed'},
    {doctorId: 'B', status: 'waiting', joiningKey: 'key'},
  ]);
});
