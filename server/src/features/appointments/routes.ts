import {eq} from 'drizzle-orm';

import {clinicScope} from '../../shared/access/accessScope';
import {toTeam} from '../../shared/events/audiences';
import {type Feature, route} from '../../shared/http/route';
import {leftClinic} from '../accounts/members/hooks';
import {timedFollowUpChanged} from '../followUps/hooks';
import {createReminderSweep} from '../notices/createReminderSweep';
import {textFailureChanged} from '../notices/hooks';
import {deathChanged} from '../patients/hooks';
import {checkedIn, entryMoved, entryTransferred} from '../queue/hooks';
import {visitFinished} from '../visits/hooks';
import {applyDeathToAppointments} from './applyDeath';
import {applyFollowUpChange} from './applyFollowUpChange';
import {applyCheckIn, applyEntryMove, applyTransfer, applyVisit} from './attendance';
import {bookAppointment} from './bookAppointment';
import {changeAppointment} from './changeAppointment';
import {addLeave, removeLeave, setHours} from './changeHours';
import {listDisplaced, tellTeamOfDisplaced} from './listDisplaced';
import {listAppointments, listSlots} from './readAppointments';
import {appointmentRecord} from './record';
import {appointments} from './tables';

export const appointmentsFeature: Feature = {
  routes: [
    route('PUT /doctors/:id/hours', (call, {params, body}) => setHours(call, params.id, body)),
    route('POST /doctors/:id/leave', (call, {params, body}) => addLeave(call, params.id, body)),
    route('DELETE /leave/:id', (call, {params}) => removeLeave(call, params.id)),
    route('GET /slots', (call, {query}) => listSlots(call, query)),
    route('GET /appointments', (call, {query}) => listAppointments(call, query)),
    route('POST /appointments', (call, {body}) => bookAppointment(call, body)),
    route('PATCH /appointments/:id', (call, {params, body}) =>
      changeAppointment(call, params.id, body),
    ),
    route('GET /displaced', (call, {query}) => listDisplaced(call, query)),
  ],
  sweeps: [
    createReminderSweep({
      kind: 'appointmentReminder',
      table: appointments,
      date: appointments.date,
      time: appointments.time,
    }),
  ],
  recordKinds: [appointmentRecord],
  listeners: [
    checkedIn.listen(applyCheckIn),
    entryMoved.listen(applyEntryMove),
    entryTransferred.listen(applyTransfer),
    visitFinished.listen(applyVisit),
    timedFollowUpChanged.listen(applyFollowUpChange),
    deathChanged.listen(applyDeathToAppointments),
    leftClinic.listen((work, {clinicId, memberId}) =>
      tellTeamOfDisplaced(work, clinicId, memberId),
    ),
    // An appointment shows whether its text failed.
    textFailureChanged.listen(async (work, {subjectId, clinicId}) => {
      if (await clinicScope(work, clinicId).count(appointments, eq(appointments.id, subjectId))) {
        work.emit('appointment.changed', subjectId, toTeam(clinicId));
      }
    }),
  ],
};
