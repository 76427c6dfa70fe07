import {starterItem} from '../../dev/starterItem';

export const PARACETAMOL = starterItem('Paracetamol 500 mg tablet');
export const AMOXICILLIN = starterItem('Amoxicillin 500 mg capsule');
export const CETIRIZINE = starterItem('Cetirizine 10 mg tablet');
export const PANTOPRAZOLE = starterItem('Pantoprazole 40 mg tablet');
export const WARFARIN = starterItem('Warfarin 5 mg tablet', {
  dose: '1 tablet',
  frequency: '0-0-1',
  days: 30,
});

export const keysOf = warnings => warnings.map(({key}) => key);

/** The IDs that someone's notices of one kind are about, newest first. */
export const noticesOf = async (person, kind) =>
  (await person.get('/notices')).items
    .filter(notice => notice.kind === kind)
    .map(({subjectId}) => subjectId);

/** Gives the clinic's doctor a default pharmacy, and a visit with a new patient. */
export const startConsulting = async (clinic, patientFields = {}) => {
  const {doctor} = clinic;
  const pharmacy = await clinic.addCentre('pharmacy');
  await doctor.patch('/me', {defaultPharmacyId: pharmacy.centreId});
  const patient = await clinic.addPatient(patientFields);
  const visit = await doctor.post('/visits', {patientId: patient.id});
  const bodyOf = (items, fields) => ({visitId: visit.id, status: 'sent', items, ...fields});

  return {
    ...clinic,
    pharmacy,
    patient,
    visit,
    prescribe: (items, fields = {}) => doctor.post('/prescriptions', bodyOf(items, fields)),
    tryToPrescribe: (items, fields = {}, headers = {}) =>
      doctor.call('post', '/prescriptions', {body: bodyOf(items, fields), headers}),
    history: async () => (await doctor.get(`/prescriptions?patientId=${patient.id}`)).items,
    inbox: async (query = '') => (await pharmacy.get(`/prescriptions${query}`)).items,
  };
};
