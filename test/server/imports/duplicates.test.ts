import {describe, expect, test} from 'vitest';

import {importFile} from '../../support/importFile';
import {serverForFile} from '../../support/serverForFile';
import {read} from './readSheet';

const server = await serverForFile();

const openClinic = async (kind, headings) => {
  const clinic = await server.createClinic();
  const path = kind === 'patients' ? '/patients' : '/medicines?source=clinic';
  return {
    ...clinic,
    send: (rows, choices) => importFile(clinic.desk, kind, [headings, ...rows].join('\n'), choices),
    list: async () =>
      (await clinic.doctor.get(path)).items.sort((a, b) => a.name.localeCompare(b.name)),
  };
};

describe('patients', () => {
  const REGISTER = 'Card No,Name,Sex,Age or DOB,Mobile,Village,Allergies';

  test('rows that are plainly one person become one record, with every allergy', async () => {
    const {send, list} = await openClinic('patients', REGISTER);
    const result = await send([
      '31,DILIP MORE,m,47,,,Nil',
      '31,Dileep More,m,49,9822000031,Saswad,Aspirin',
      ',Smt. Lakshmi Bhat,f,66,9822000032,,Egg',
      ',लक्ष्मी भट,f,1960-08-15,9822000032,,Sulfa',
    ]);
    expect(result).toMatchObject({created: 2, skippedAs: {repeated: 2}, likelyDuplicates: []});
    expect(await list()).toMatchObject([
      {name: 'DILIP MORE', phone: '+919822000031', address: 'Saswad', allergies: ['Aspirin']},
      {dob: '1960-08-15', dobIsEstimate: false, allergies: ['Egg', 'Sulfa']},
    ]);

    const later = ['31,Mr Dilip More,m,50,,,', ',Laxmi Bhatt,f,67,9822000032,,Latex'];
    const {preview} = await send([...later, ',Uma Shah,f,50,,,'], {dryRun: true});
    expect(preview.records).toMatchObject([{name: 'Uma Shah'}]);
    expect(await send(later)).toMatchObject({created: 0, amended: 1, likelyDuplicates: []});
    expect(await list()).toMatchObject([
      {allergies: ['Aspirin']},
      {allergies: ['Egg', 'Sulfa', 'Latex']},
    ]);
  });

  test('a serial number or a visit date tells nobody apart', async () => {
    const {send} = await openClinic('patients', 'Sr,Date,Name,Age,Sex,Village');
    const visits = [1, 2, 3].map(day => `${day},0${day}/11/2026,Bapu Kale,55,M,Uruli`);
    expect(await send(visits)).toMatchObject({
      created: 1,
      likelyDuplicates: [
        {row: 3, other: {row: 2}, isJoined: true, isAnswered: false},
        {row: 4, other: {row: 2}, isJoined: true, isAnswered: false},
      ],
    });
    expect(await send(visits)).toMatchObject({created: 0, likelyDuplicates: []});
  });

  test('twins, and a mother and her baby, are neither joined nor asked about', async () => {
    const {send} = await openClinic('patients', REGISTER);
    const family = [
      '5,Riya Shah,f,2020-01-15,9822000033,,',
      '5,Siya Shah,f,2020-01-15,9822000033,,',
      '5,Hema Shah,f,30,9822000033,,',
      '5,B/O Hema Shah,f,2026-10-15,9822000033,,',
    ];
    expect(await send(family)).toMatchObject({created: 4, likelyDuplicates: []});
  });

  const [JOINED, APART] = [1, 2].map(count => ({count, isAsked: false}));
  const [ASKED_JOINED, ASKED_APART] = [1, 2].map(count => ({count, isAsked: true}));

  test.each([
    [',Sunita W/O Ram,f,30,9822000033,', ',Sunita W/O Shyam,f,31,9822000033,', APART],
    [',Sunita W/O Ram,f,30,9822000033,', ',सुनीता पत्नी राम,f,31,9822000033,', JOINED],
    [',Ramesh S/O Mohan,m,30,,Uruli', ',Ramesh S/O Sohan,m,30,,Uruli', APART],
    [',Baby Shah,f,2026-10-01,9822000033,', ',Baby Shah,f,2026-10-01,9822000033,', ASKED_APART],
    [',Baby Riya,f,2026-10-01,9822000033,', ',Riya,f,2026-10-01,9822000033,', JOINED],
    [',B/O Hema,f,2026-10-01,9822000033,', ',Baby of Hema,f,2026-10-01,9822000033,', ASKED_APART],
    ['5,B/O Hema,f,2022-10-01,9822000033,', '5,B/O Hema,f,2026-10-11,9822000033,', ASKED_APART],
    ['5,B/O Hema,f,2026-10-01,9822000033,', '5,B/O Hema,f,2026-10-01,,', ASKED_JOINED],
    [',Ram Kumar,m,40,9999999999,Uruli', ',Ram Kumar,m,42,9999999999,Saswad', APART],
    [',Ram Kumar,m,40,9822000033,Uruli', ',Ram Kumar,m,42,9822000033,Saswad', ASKED_JOINED],
    ['0,Ram Kumar,m,30,9822000033,Uruli', '0,Ram Kumar,m,44,9822000034,Saswad', APART],
    ['New,Ram Kumar,m,30,9822000033,', 'New,Ram Kumar,m,33,9822000034,', APART],
    ['3,Sunita,f,10,,Uruli', '3,Sunita,f,25,,Saswad', ASKED_APART],
    ['3,Sunita,f,10,,', '3,Sunita,f,15,,', ASKED_JOINED],
    [',Sunita,f,1980-07-01,,', ',Suneeta,f,1980-07-01,,', ASKED_JOINED],
    [',Ram Kumar,other,40,9822000033,', ',Ram Kumar,m,40,9822000033,', ASKED_APART],
    [',Ram Kumar,m,40,9822000033 / 9822000034,', ',Ram Kumar,m,40,9822000034,', JOINED],
  ])('%s and %s: %o', async (first, second, outcome) => {
    const {saved, likelyDuplicates} = await read([REGISTER, first, second].join('\n'));
    expect({count: saved.length, isAsked: likelyDuplicates.length > 0}).toEqual(outcome);
  });

  test('every phone of a row is kept, but not one that stands for none', async () => {
    const {saved} = await read(
      [
        'Name,Sex,Age,Mobile,Phone',
        'Asha Rao,f,30,9822000033 / 34 / 9822000035,020 2567 1234',
        'Bapu Kale,m,55,9999999999,',
      ].join('\n'),
    );
    expect(saved).toMatchObject([
      {phone: '+919822000033', otherPhones: ['+919822000035', '+912025671234']},
      {phone: null, otherPhones: []},
    ]);
  });

  test.each(['Drug allergy (not specified)', 'किसी दवा से एलर्जी है पता नहीं'])(
    '"%s" is an allergy',
    async text => {
      const {saved} = await read(`${REGISTER}\n,Bapu Kale,m,55,,,${text}`);
      expect(saved).toMatchObject([{allergies: [text]}]);
    },
  );

  test('an age of "45 M" is not taken for months', async () => {
    const {problems} = await read('Name,Sex,Age\nBapu Kale,m,45 M');
    expect(problems).toMatchObject([{code: 'import_age_unknown'}]);
  });

  const LIKELY = [
    ',Nanda Gokhale,f,1970-03-08,9822000034,,Sulfa',
    ',Nanda Gokhle,f,1970-08-03,9822000035,,Egg',
    ',Bapu Kale,m,55,,Uruli,',
    ',Bapu Kale,m,55,,Uruli,',
    ',K. Menon,m,1958-02-20,,,Aspirin',
  ];

  const openWithMenon = async () => {
    const clinic = await openClinic('patients', REGISTER);
    await clinic.addPatient({name: 'Krishnan Menon', sex: 'm', dob: '1958-02-20'});
    return clinic;
  };

  test('with no answers, likely ones that differ are kept apart and reported', async () => {
    const {send, desk} = await openWithMenon();
    const {id} = await send(LIKELY);
    expect(await desk.get(`/imports/${id}`)).toMatchObject({
      created: 4,
      likelyDuplicateCount: 3,
      likelyDuplicates: [
        {row: 3, other: {row: 2}, isJoined: false},
        {row: 5, other: {row: 4}, isJoined: true},
        {row: 6, other: {code: 'P-000001', name: 'Krishnan Menon'}, isJoined: false},
      ],
    });
  });

  test('answers are honoured, and a second import needs none', async () => {
    const {send, list, desk} = await openWithMenon();
    const [nanda, bapu, menon] = (await send(LIKELY, {dryRun: true})).likelyDuplicates;
    await send(LIKELY, {same: `${nanda.key},${menon.key}`, different: bapu.key});
    expect(await list()).toMatchObject([
      {name: 'Bapu Kale'},
      {name: 'Bapu Kale'},
      {name: 'Krishnan Menon', allergies: ['Aspirin']},
      {name: 'Nanda Gokhale', allergies: ['Sulfa', 'Egg'], otherPhones: ['+919822000035']},
    ]);
    expect(await send(LIKELY)).toMatchObject({created: 0, amended: 0, likelyDuplicates: []});
    expect((await desk.get('/patients?q=9822000035')).items).toMatchObject([
      {name: 'Nanda Gokhale'},
    ]);
  });

  test('a death reaches a registered patient only with a clear date and a plain match', async () => {
    const {send, list} = await openClinic('patients', 'Card No,Name,Sex,Age,Status,Date of death');
    await send(['1,Hari Lal,m,80,,', '2,Kamla Bai,f,75,,', ',Mohan Das,m,70,,']);
    const result = await send([
      '1,Harilal,m,80,,14/09/2026',
      '2,Kamla Bai,f,75,Deceased,',
      ',Mohan Das,m,70,,01/10/2026',
      '9,Never Seen,m,90,,02/10/2026',
    ]);
    expect(result).toMatchObject({
      created: 0,
      amended: 1,
      problems: [{row: 3, code: 'import_death_unclear'}],
      likelyDuplicates: [{row: 4, isJoined: false, record: {diedOn: '2026-10-01'}}],
    });
    expect((await list()).map(({diedOn}) => diedOn)).toEqual(['2026-09-14', null, null]);
  });
});

describe('medicines', () => {
  const HEADINGS = 'Brand,Composition,Form,Strength,Frequency';
  const LIST = [
    'Alvopin,Amlodipine,Tablet,5 mg,OD',
    'Glucoran,Metfromine,Tablet,50 mg,BD',
    'Zymox,,Capsule,500 mg,BD',
  ];
  const CORRECTED = [
    'Alvopine,Amlodipine,Tablet,5 mg,',
    'Glucoran,Metformin,Tablet,500 mg,BD',
    'Zymox,Amoxicillin,Capsule,500 mg,TDS',
  ];

  test('a corrected sheet updates its medicines, and shows what will change', async () => {
    const {send, list} = await openClinic('medicines', HEADINGS);
    await send(LIST);
    const ids = (await list()).map(({id}) => ({id}));
    expect((await send(CORRECTED, {dryRun: true})).preview.corrections[1]).toEqual({
      name: 'Glucoran',
      changes: [
        {field: 'strength', from: '50 mg', to: '500 mg'},
        {field: 'composition', from: 'Metfromine', to: 'Metformin'},
      ],
    });

    expect(await send(CORRECTED)).toMatchObject({created: 0, amended: 3});
    expect(await list()).toMatchObject(ids);
    expect(await list()).toMatchObject([
      {name: 'Alvopine', defaultFrequency: 'OD'},
      {ingredients: [{name: 'metformin', amount: 500}]},
      {ingredients: [{name: 'amoxicillin'}], defaultFrequency: 'TDS'},
    ]);
  });

  test('another strength is added, unless the admin calls it a correction', async () => {
    const {send, list} = await openClinic('medicines', HEADINGS);
    await send(LIST);
    const stronger = 'Alvopin,Amlodipine,Tablet,10 mg,OD';
    expect(await send([stronger, ...LIST], {dryRun: true})).toMatchObject({
      created: 1,
      likelyDuplicates: [],
    });
    const alone = await send([stronger], {dryRun: true});
    expect(alone).toMatchObject({created: 1, amended: 0, likelyDuplicates: [{isJoined: false}]});

    await send([stronger], {same: alone.likelyDuplicates[0].key});
    expect((await list()).map(({strength}) => strength)).toEqual(['10 mg', '50 mg', '500 mg']);
  });

  test('a blank strength is not filled from one of several', async () => {
    const {send} = await openClinic('medicines', HEADINGS);
    await send(['Alvopin,Amlodipine,Tablet,,OD', 'Zymox,,,,']);
    const fuller = [LIST[0], 'Alvopin,Amlodipine,Tablet,10 mg,OD', LIST[2]];
    expect(await send(fuller)).toMatchObject({created: 2, amended: 1, likelyDuplicateCount: 2});
  });

  test("an unchanged row leaves the clinic's own edits alone", async () => {
    const {send, list, doctor} = await openClinic('medicines', HEADINGS);
    await send(LIST);
    const edits = {name: 'Alvopin 5', defaultFrequency: 'HS'};
    await doctor.patch(`/medicines/${(await list())[0].id}`, edits);
    expect(await send(LIST)).toMatchObject({created: 0, amended: 0});
    expect((await list())[0]).toMatchObject(edits);
  });
});
