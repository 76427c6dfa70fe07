import accounts from './accounts.json';
import appointments from './appointments.json';
import bills from './bills.json';
import centres from './centres.json';
import common from './common.json';
import exporting from './exports.json';
import followUps from './followUps.json';
import imports from './imports.json';
import medicines from './medicines.json';
import patients from './patients.json';
import prescribing from './prescribing.json';
import queue from './queue.json';
import sending from './sending.json';

export const problems = {
  ...accounts,
  ...bills,
  ...centres,
  ...common,
  ...exporting,
  ...followUps,
  ...appointments,
  ...imports,
  ...medicines,
  ...patients,
  ...prescribing,
  ...queue,
  ...sending,
};
