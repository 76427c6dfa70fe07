import type {Role} from '../../../../contract/schemas/accounts';
import type {clinics} from '../../features/clinics/tables';
import type {sessions} from './tables';

type SignedIn = Pick<
  typeof sessions.$inferSelect,
  'userId' | 'provedBy' | 'expiresAt' | 'endsAt'
> & {
  sessionId: string;
  /** See `CALLER_VERSION`. */
  version: string;
};

type AsMember = SignedIn & {
  memberId: string;
  isAdmin: boolean;
  displayName: string;
  qualification: string;
  registrationNumber: string;
  signatureId: string | null;
  defaultPharmacyId: string | null;
  alwaysPrints: boolean;
  cacheVersion: string;
};

type InClinic = AsMember & {
  clinicId: string;
  clinic: Omit<typeof clinics.$inferSelect, 'id' | 'createdAt'>;
};

type ActorByRole = {
  doctor: InClinic & {role: 'doctor'};
  staff: InClinic & {role: 'staff'};
  patient: InClinic & {role: 'patient'; patientId: string};
  centre: AsMember & {role: 'centre'; centreId: string; clinicId: null};
};

export type Actor<Roles extends Role = Role> = ActorByRole[Roles];

/** Someone who has proved a phone and not yet linked a record. */
type Unlinked = SignedIn & {role: null; memberId: null; clinicId: null; isAdmin: null};
export type Caller = Actor | Unlinked;
