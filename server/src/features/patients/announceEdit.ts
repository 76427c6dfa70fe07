import {exists, or, sql} from 'drizzle-orm';

import {toCentre, toPatient, toTeam} from '../../shared/events/audiences';
import type {ClinicCall} from '../../shared/http/call';
import {sentToCentres} from '../../shared/records/sentToCentres';
import {centreLinks} from '../centres/tables';

/** Tells everyone who has a record that shows this patient's name, age or phone. */
export const announceEdit = async (call: ClinicCall, {id}: {id: string}) => {
  const {scope, services, actor} = call;
  const hasRecord = sentToCentres(services.recordKinds).map(({table, centreId}) =>
    exists(
      scope.select(
        table,
        sql`${table.patientId} = ${id} and ${centreId} = ${centreLinks.centreId}`,
      ),
    ),
  );
  const links = await scope.select(centreLinks, or(...hasRecord));
  call.emit('patient.edited', id, toTeam(actor.clinicId), toPatient(id));
  // Without the patient's ID, since a pharmacy's only record may be a draft.
  links.forEach(({centreId}) => call.emit('centre.changed', centreId, toCentre(centreId)));
};
