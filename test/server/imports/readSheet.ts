import {planImport} from '../../../server/src/features/imports/planImport';

export const read = async (content, choices = {}, kind = 'patients') => {
  const plan = await planImport(
    {
      kind,
      choices,
      bytes: Buffer.from(content),
      clinic: {country: 'IN', timezone: 'Asia/Kolkata', today: '2027-01-07'},
      knownOrigins: [],
    },
    async () => [],
  );
  const changes = [...plan.batches].flatMap(({records}) => JSON.parse(records));
  return {...plan, saved: changes.map(change => change.newcomer ?? change)};
};
