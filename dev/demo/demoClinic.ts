import {addClinic, addLinkedCentre, addPerson, type SeedTarget} from '../people';

export const DEMO_CLINIC_ID = '5f0c1e0a-7b1d-4c57-9a53-0d6f3a2b8c11';
export const DEMO_TIMEZONE = 'Asia/Kolkata';

export const LOGINS = {
  doctor: {
    label: 'Doctor and admin',
    email: 'doctor@turnwell.test',
    displayName: 'Dr Meera Kulkarni',
  },
  secondDoctor: {label: 'Doctor', email: 'doctor2@turnwell.test', displayName: 'Dr Imran Shaikh'},
  desk: {label: 'Desk and admin', email: 'desk@turnwell.test', displayName: 'Anjali Deshmukh'},
  patient: {label: 'Patient', email: 'patient@turnwell.test', displayName: 'Priya Nair'},
  lab: {label: 'Lab', email: 'lab@turnwell.test', displayName: 'Suresh Pawar'},
  xray: {label: 'X-ray centre', email: 'xray@turnwell.test', displayName: 'Farah Contractor'},
  sonography: {
    label: 'Sonography centre',
    email: 'sonography@turnwell.test',
    displayName: 'Neha Bhosale',
  },
  ct: {label: 'CT centre', email: 'ct@turnwell.test', displayName: 'Vikram Sethi'},
  pharmacy: {label: 'Pharmacy', email: 'pharmacy@turnwell.test', displayName: 'Ramesh Oswal'},
};

export const PATIENT_PHONE = '+919000000101';

export type DemoClinic = Awaited<ReturnType<typeof addDemoClinic>>;

/** The demo clinic with its team and centres, each signed in. */
export const addDemoClinic = async (target: SeedTarget) => {
  const clinicId = DEMO_CLINIC_ID;
  await addClinic(target, {
    id: clinicId,
    name: 'Gulmohar Family Clinic',
    timezone: DEMO_TIMEZONE,
    country: 'IN',
    address: '14 Prabhat Road, Erandwane, Pune 411004',
    phone: '020 2555 0142',
    remoteJoin: true,
  });
  const login = (name: keyof typeof LOGINS) => {
    const {email, displayName} = LOGINS[name];
    return {email, displayName};
  };
  const addCentre = async (
    type: 'lab' | 'xray' | 'sonography' | 'ct' | 'pharmacy',
    name: string,
  ) => {
    const {id: centreId} = await addLinkedCentre(target, clinicId, {name, type});
    return {
      ...(await addPerson(target, {...login(type), role: 'centre', centreId, isAdmin: true})),
      centreId,
    };
  };
  const pharmacy = await addCentre('pharmacy', 'Oswal Medical Stores');
  const doctor = {role: 'doctor', clinicId, defaultPharmacyId: pharmacy.centreId} as const;
  return {
    target,
    clinicId,
    pharmacy,
    lab: await addCentre('lab', 'Deccan Pathology Lab'),
    xray: await addCentre('xray', 'Karve Road X-ray'),
    sonography: await addCentre('sonography', 'Kothrud Sonography'),
    ct: await addCentre('ct', 'Riverside CT Scan'),
    doctor: await addPerson(target, {
      ...login('doctor'),
      ...doctor,
      isAdmin: true,
      qualification: 'MBBS, MD (Medicine)',
      registrationNumber: 'MMC 2009/04/1873',
      paper: 'a5',
    }),
    secondDoctor: await addPerson(target, {
      ...login('secondDoctor'),
      ...doctor,
      qualification: 'MBBS, DCH',
      registrationNumber: 'MMC 2014/08/3526',
      letterhead: {topMm: 45, bottomMm: 20, leftMm: 0},
    }),
    desk: await addPerson(target, {...login('desk'), role: 'staff', clinicId, isAdmin: true}),
    /** Gives a registered patient the demo's patient login. */
    linkPatient: (patientId: string) =>
      addPerson(target, {
        ...login('patient'),
        role: 'patient',
        clinicId,
        patientId,
        phone: PATIENT_PHONE,
      }),
  };
};
