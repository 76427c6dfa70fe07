import accounts from './accounts.json';
import admin from './admin.json';
import appointments from './appointments.json';
import audit from './audit.json';
import bills from './bills.json';
import centres from './centres.json';
import chart from './chart.json';
import common from './common.json';
import device from './device.json';
import exporting from './exports.json';
import followUps from './followUps.json';
import imports from './imports.json';
import labs from './labs.json';
import letters from './letters.json';
import medicines from './medicines.json';
import notices from './notices.json';
import outbox from './outbox.json';
import paper from './paper.json';
import patients from './patients.json';
import prescribing from './prescribing.json';
import queue from './queue.json';
import recall from './recall.json';
import records from './records.json';
import summary from './summary.json';
import wait from './wait.json';
import {problems} from './problems/problems';

export const hindi = {
  accounts,
  admin,
  appointments,
  audit,
  bills,
  centres,
  chart,
  common,
  device,
  exports: exporting,
  followUps,
  imports,
  labs,
  letters,
  medicines,
  notices,
  outbox,
  paper,
  patients,
  prescribing,
  queue,
  recall,
  records,
  summary,
  wait,
  problems,
};
