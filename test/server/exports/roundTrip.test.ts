import {expect, test} from 'vitest';

import {importFile} from '../../support/importFile';
import {exportOf} from '../../support/readArchive';
import {serverForFile} from '../../support/serverForFile';

const server = await serverForFile();

const withoutIds = rows => rows.map(row => ({...row, id: undefined}));

test('exported patients and medicines import into a new clinic unchanged', async () => {
  const old = await server.createClinic();
  const kept = await old.addPatient({name: 'Sachin Jadhav', phone: '9000000105', allergies: []});
  const duplicate = await old.addPatient({name: 'Sachin Jadav', phone: '9000000106'});
  await old.desk.post('/merges', {keptId: kept.id, duplicateId: duplicate.id});
  for (const patient of [
    {name: '=SUM(A1)', phone: '9000000101', allergies: ['-dust, pollen', 'nuts; egg']},
    {
      name: '\'+Maria "Mia" D\'Souza, Jr',
      address: 'Flat 2\n14 Prabhat Road',
      phone: '+442079460018',
    },
    {name: 'लक्ष्मी यादव', dob: undefined, ageYears: 45, language: 'hi', sex: 'other'},
    {name: 'Baby Pawar', dob: '2024-02-29', phone: '9000000104'},
    {name: 'Baby Pawar', dob: '2024-02-29', phone: '9000000104'},
  ]) {
    await old.addPatient(patient);
  }
  await old.desk.patch(`/patients/${kept.id}`, {wantsNotices: false, diedOn: '2026-10-01'});
  await old.desk.post('/medicines', {
    name: '+Relief 500',
    form: 'tablet',
    composition: 'Paracetamol 500 mg',
    defaultDose: '1 tablet',
    defaultFrequency: '1-0-1',
    defaultDays: 3,
  });
  const before = await exportOf(old);

  const fresh = await server.createClinic();
  for (const kind of ['patients', 'medicines']) {
    const file = before.files.get(`${kind}.csv`);
    expect(await importFile(fresh.desk, kind, file)).toMatchObject({status: 'done', problems: []});
    expect(await importFile(old.desk, kind, file)).toMatchObject({status: 'done', created: 0});
  }

  const after = await exportOf(fresh);
  expect(withoutIds(after.rowsOf('patients'))).toEqual(
    withoutIds(before.rowsOf('patients').filter(row => row.id !== duplicate.id)),
  );
  expect(withoutIds(after.rowsOf('medicines'))).toEqual(withoutIds(before.rowsOf('medicines')));
});
