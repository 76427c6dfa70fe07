import {randomUUID} from 'node:crypto';
import {expect} from 'vitest';

import {shiftDate} from '../../../contract/rules/calendar';
import {appointmentsApi} from '../../../src/features/api/appointments/appointmentsApi';
import {bookAppointment} from '../../../src/features/api/appointments/appointmentWrites';
import {savedViews} from '../../../src/features/api/audit/auditWrites';
import {addPayment} from '../../../src/features/api/bills/billWrites';
import {chartApi} from '../../../src/features/api/chart/chartApi';
import {followUpsApi} from '../../../src/features/api/followUps/followUpsApi';
import {setFollowUp} from '../../../src/features/api/followUps/followUpWrites';
import {labValuesApi} from '../../../src/features/api/labValues/labValuesApi';
import {awaitedFilter, ordersApi} from '../../../src/features/api/orders/ordersApi';
import {placeOrders, receiveOrder} from '../../../src/features/api/orders/orderWrites';
import {patientsApi} from '../../../src/features/api/patients/patientsApi';
import {prescriptionsApi} from '../../../src/features/api/prescriptions/prescriptionsApi';
import {
  finalise,
  recordSupply,
  saveDraft,
} from '../../../src/features/api/prescriptions/prescriptionWrites';
import {changeEntry} from '../../../src/features/api/queue/queueWrites';
import {reportsApi} from '../../../src/features/api/reports/reportsApi';
import {uploadReport} from '../../../src/features/api/reports/reportWrites';
import {visitsApi} from '../../../src/features/api/visits/visitsApi';
import {finishVisit, saveVisitText} from '../../../src/features/api/visits/visitWrites';
import {vitalsApi} from '../../../src/features/api/vitals/vitalsApi';
import {recordVitals} from '../../../src/features/api/vitals/vitalsWrites';
import {waitingRoomApi} from '../../../src/features/api/waitingRoom/waitingRoomApi';
import {PARACETAMOL} from '../../support/consulting';
import {everyDay} from '../../support/hours';
import {REPORT_PDF} from '../../support/ordering';
import {countRequests} from './countRequests';
import {checkInOf, registration, visitOf} from './writes';

const {orders, order, doctorInbox, centreInbox} = ordersApi.endpoints;

/** Reads as the consultation does, until the result is called. */
export const consult = (app, patientId) => {
  const stops = [
    app.services.member.refetcher.focusOn(patientId),
    app.show(
      visitsApi.endpoints.patientVisits.initiate({patientId}),
      prescriptionsApi.endpoints.prescriptions.initiate({patientId}),
      vitalsApi.endpoints.vitals.initiate({patientId}),
      labValuesApi.endpoints.labValues.initiate({patientId}),
      chartApi.endpoints.chart.initiate({patientId}),
      reportsApi.endpoints.reports.initiate({patientId}),
      followUpsApi.endpoints.followUps.initiate({view: 'active', patientId}),
      orders.initiate(awaitedFilter(patientId)),
    ),
  ];
  return () => stops.forEach(stop => stop());
};

/** Twelve screens. Each of the two doctors is seeing a patient, and has three waiting. */
export const openClinic = async (server, {hasFeesAndHours = false} = {}) => {
  const clinic = await server.createClinic();
  const doctors = [clinic.doctor, await clinic.addMember({role: 'doctor', displayName: 'B'})];
  const [pharmacy, lab] = [await clinic.addCentre('pharmacy'), await clinic.addCentre('lab')];
  const lines = [[], []];
  for (const [index, {id: doctorId}] of doctors.entries()) {
    if (hasFeesAndHours) {
      const fees = {doctorId, first: 30000, repeat: 20000, freeReviewDays: 7};
      await clinic.desk.patch('/fees', {doctors: [fees]});
      await clinic.desk.put(`/doctors/${doctorId}/hours`, everyDay(['00:00', '24:00']));
    }
    while (lines[index].length < 4) {
      const {id: patientId} = await clinic.addPatient();
      lines[index].push(await clinic.desk.post('/waitlist/checkin', {patientId, doctorId}));
    }
    const path = `/waitlist/${lines[index][0].id}`;
    lines[index][0] = await doctors[index].patch(path, {status: 'in_consultation'});
  }

  const {openApp, openLink, ...counter} = countRequests(server, clinic);
  const patient = await clinic.linkPatient({id: lines[0][3].patientId, name: 'Test Patient'});
  const apps = {
    desk: await openApp('desk', clinic.desk),
    doctor: await openApp('doctor', doctors[0]),
    colleague: await openApp('colleague', doctors[1]),
    pharmacy: await openApp('pharmacy', pharmacy),
    lab: await openApp('lab', lab),
    patient: await openApp('patient', patient),
  };
  const {url} = await clinic.desk.post('/display-links', {name: 'Hall'});
  await openLink('display', `/displays/${url.split('/').at(-1)}`);
  for (const {linkKey} of [...lines[0].slice(1), ...lines[1].slice(2)]) {
    await openLink('links', `/tokens/${linkKey}`);
  }
  apps.pharmacy.show(centreInbox.initiate());
  apps.lab.show(centreInbox.initiate(), orders.initiate({status: 'ordered,received'}));
  apps.patient.show(waitingRoomApi.endpoints.waitingRoom.initiate());
  const leaves = [];
  for (const [index, app] of [apps.doctor, apps.colleague].entries()) {
    app.show(doctorInbox.initiate());
    leaves.push(consult(app, lines[index][0].patientId));
    const saved = () => [...app.machine.controls.stored.keys()].join();
    await expect.poll(saved).toContain(`/reports?patientId=${lines[index][3].patientId}`);
  }
  await expect
    .poll(() => [...apps.lab.machine.controls.stored.keys()].join())
    .toContain('lab-tests');
  await counter.passEventsOn();
  await counter.settle();
  const centres = {pharmacyId: pharmacy.centreId, centreId: lab.centreId};
  return {...counter, ...centres, clinic, apps, lines, leaves};
};

/** Gives each request of a visit, with its step and the share of visits that have that step. */
export const playVisit = async ({clinic, apps, lines, leaves, settle, ...rest}) => {
  const {pharmacyId, centreId, passEventsOn} = rest;
  const {desk, doctor, pharmacy, lab} = apps;
  const {today, fees, hasHours} = desk.store.getState().session.clinic;
  const [[{patientId, visitId, doctorId}, next]] = lines;
  const subject = {patientId, visitId, patientName: 'Test Patient'};
  const requests = [];
  const step = async (name, share, action) => {
    const result = await action();
    for (const request of await settle()) {
      // Three of the five links are in this doctor's queue, where the average doctor has half.
      const weight = request.screen === 'links' ? 2.5 / 3 : 1;
      requests.push({...request, step: name, share: share * weight});
    }
    return result;
  };
  const viewOf = (kind, id) => savedViews([{subject: kind, id, at: new Date().toISOString()}]);

  await step('search', 1, () =>
    desk.show(patientsApi.endpoints.patientSearch.initiate({q: 'As'}))(),
  );
  const newcomer = await step('register', 0.3, () => desk.send(registration('Asha')));
  await step('check in', 1, () => desk.send(checkInOf(newcomer, clinic.doctor)));
  const vitals = {id: randomUUID(), patientId: newcomer.id, systolic: 126, diastolic: 82};
  await step('vitals', 0.5, () => desk.send(recordVitals({vitals})));
  // The desk shows them on the waiting row, and again once the patient is called.
  await step('vitals', 0.5, () =>
    desk.send(viewOf('vitals', vitals.id), viewOf('vitals', vitals.id)),
  );

  await step('notes', 1, () => doctor.send(saveVisitText({...subject, text: {notes: 'Cough'}})));
  const draft = {id: randomUUID(), visitId, patientId, pharmacyId, items: [PARACETAMOL]};
  await step('draft', 1, () => doctor.send(saveDraft({draft})));
  await step('finalise', 1, () => doctor.send(finalise({draft, confirmed: []})));
  const sheet = {method: 'GET', path: `/visits/${visitId}/pdf`, wantsFile: true};
  await step('print', 0.5, () => doctor.services.http(sheet));
  const {prescription} = prescriptionsApi.endpoints;
  const leaveCounter = await step('dispense', 1, async () => {
    await pharmacy.send(viewOf('prescription', draft.id));
    return pharmacy.show(prescription.initiate({id: draft.id}, {forceRefetch: true}));
  });
  const supply = {id: draft.id, patientId, supply: {status: 'dispensed'}};
  await step('dispense', 1, () => pharmacy.send(recordSupply(supply)));
  leaveCounter();

  const test = {id: randomUUID(), testType: 'HbA1c'};
  await step('test', 0.2, () => doctor.send(placeOrders({...subject, centreId, tests: [test]})));
  const leaveOrder = await step('test', 0.2, () => lab.show(order.initiate({id: test.id})));
  await step('test', 0.2, () => lab.send(receiveOrder({id: test.id, patientId})));
  const result = {...subject, id: randomUUID(), orderId: test.id, summary: 'Normal'};
  const file = {name: 'result.pdf', mimeType: 'application/pdf', bytes: Buffer.from(REPORT_PDF)};
  await step('test', 0.2, () => lab.send(uploadReport(result, file)).then(leaveOrder));
  await step('test', 0.2, async () => {
    const {report, reportFile} = reportsApi.endpoints;
    for (const read of [report, reportFile]) {
      await doctor.store.dispatch(read.initiate({id: result.id}, {subscribe: false}));
    }
    await passEventsOn();
  });

  const date = shiftDate(today, 14);
  const followUp = {...subject, id: randomUUID(), doctorId, dueDate: date};
  await step('follow-up', 0.3, () => doctor.send(setFollowUp(followUp)));
  await step('finish', 1, () => doctor.send(finishVisit(subject)));
  await step('call next', 1, async () => {
    const visit = visitOf({id: next.patientId}, today);
    const change = {status: 'in_consultation', visitId: visit.input.id};
    const views = viewOf('patient', next.patientId);
    const sent = doctor.send(changeEntry({id: next.id, change}), visit, views);
    leaves[0]();
    consult(doctor, next.patientId);
    await sent;
  });

  if (fees) {
    const [bill] = (await clinic.desk.get(`/bills?patientId=${patientId}`)).items;
    const payment = {id: randomUUID(), amount: bill.total, method: 'cash', date: today};
    await step('pay', 1, () => desk.send(addPayment({bill, payment})));
  }
  if (hasHours) {
    const {slots} = appointmentsApi.endpoints;
    const leave = await step('book', 0.3, () => desk.show(slots.initiate({doctorId, date})));
    const booking = {id: randomUUID(), patientId, doctorId, date, time: '11:00'};
    await step('book', 0.3, () => desk.send(bookAppointment(booking)).then(leave));
  }
  await step('colleague catches up', 1, leaves[1]);
  return requests;
};
