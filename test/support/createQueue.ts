/** A fresh clinic with this many patients checked in to its doctor. */
export const createQueue = async (server, count, fields) => {
  const clinic = await server.createClinic(fields);
  const {desk, doctor} = clinic;
  const checkIn = ({id}, more) =>
    desk.post('/waitlist/checkin', {patientId: id, doctorId: doctor.id, ...more});
  const patients = [];
  const entries = [];
  for (let number = 1; number <= count; number++) {
    patients.push(await clinic.addPatient({name: `Patient ${number}`}));
    entries.push(await checkIn(patients.at(-1)));
  }
  return {
    clinic,
    desk,
    doctor,
    patients,
    entries,
    checkIn,
    change: (person, {id}, body) => person.call('patch', `/waitlist/${id}`, {body}),
    setStatus: ({id}, status) => doctor.patch(`/waitlist/${id}`, {status}),
    tokens: async () =>
      (await desk.get(`/queue?doctorId=${doctor.id}`)).items.map(entry => entry.token),
  };
};
