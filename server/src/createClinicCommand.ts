import {newClinicInput} from '../../contract/schemas/clinicSettings';
import {createClinic} from './features/clinics/createClinic';
import {runCommand} from './runCommand';
import {runWork} from './shared/work/startWork';

await runCommand(
  'Usage: create-clinic --name NAME --timezone Asia/Kolkata --country IN --ownerEmail ADDRESS --ownerRole doctor|staff',
  newClinicInput.omit({signUpKey: true}),
  (services, input) => runWork(services, work => createClinic(work, input)),
);
