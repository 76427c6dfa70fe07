import {addClinic, addLinkedCentre, addPerson} from '../../dev/people';
import {members} from '../../server/src/features/accounts/tables';

const TEST_TIMEZONE = 'Asia/Kolkata';

/** A fresh, empty clinic with an admin at the desk and one doctor, both signed in. */
export const createClinic = async (target, fields = {}) => {
  const clinic = await addClinic(target, {
    name: 'Test Clinic',
    timezone: TEST_TIMEZONE,
    country: 'IN',
    ...fields,
  });
  const addMember = member => addPerson(target, {clinicId: clinic.id, ...member});
  const desk = await addMember({role: 'staff', displayName: 'Desk A', isAdmin: true});

  return {
    ...clinic,
    desk,
    doctor: await addMember({role: 'doctor', displayName: 'Doctor A'}),
    addMember,
    addPatient: patient =>
      desk.post('/patients', {name: 'Test Patient', sex: 'f', dob: '1990-04-12', ...patient}),
    /** Signs a registered patient in. */
    linkPatient: ({id, name}) => addMember({role: 'patient', patientId: id, displayName: name}),
    /** Adds another record to a patient's sign-in. */
    linkFamily: async ({userId}, {id: patientId, name: displayName}) => {
      const link = {userId, patientId, displayName, role: 'patient', clinicId: clinic.id};
      const createdAt = target.clock().toISOString();
      const [member] = await target.db
        .insert(members)
        .values({...link, createdAt})
        .returning();
      return member;
    },
    /** A linked centre's admin, who has its `centreId`. */
    addCentre: async (type, name = `Test ${type}`) => {
      const centre = await addLinkedCentre(target, clinic.id, {name, type});
      return addPerson(target, {
        role: 'centre',
        centreId: centre.id,
        isAdmin: true,
        displayName: `${name} user`,
      });
    },
  };
};
