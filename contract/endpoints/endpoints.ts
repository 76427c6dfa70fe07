import type * as z from 'zod';

import type {Role} from '../schemas/accounts';
import {appointmentEndpoints} from './appointments';
import {auditEndpoints} from './audit';
import {billEndpoints} from './bills';
import {cashBookEndpoints} from './cashBook';
import {centreEndpoints} from './centres';
import {chartEndpoints} from './chart';
import {clinicEndpoints} from './clinics';
import {exportEndpoints} from './exports';
import {feeEndpoints} from './fees';
import {followUpEndpoints} from './followUps';
import {groupEndpoints} from './groups';
import {importEndpoints} from './imports';
import {inviteEndpoints} from './invites';
import {labValueEndpoints} from './labValues';
import {letterEndpoints} from './letters';
import {linkingEndpoints} from './linking';
import {medicineEndpoints} from './medicines';
import {memberEndpoints} from './members';
import {mergeEndpoints} from './merges';
import {noticeEndpoints} from './notices';
import {orderEndpoints} from './orders';
import {paperEndpoints} from './paper';
import {passwordEndpoints} from './passwords';
import {patientEndpoints} from './patients';
import {phoneEndpoints} from './phones';
import {prescriptionEndpoints} from './prescriptions';
import {queueEndpoints} from './queue';
import {recallEndpoints} from './recall';
import {reportEndpoints} from './reports';
import {sessionEndpoints} from './sessions';
import {summaryEndpoints} from './summary';
import {systemEndpoints} from './system';
import {twoStepEndpoints} from './twoStep';
import {visitEndpoints} from './visits';
import {vitalsEndpoints} from './vitals';
import {waitingRoomEndpoints} from './waitingRoom';

/** Every endpoint, by method and path. The app imports only types from here, so it downloads none of it. */
export const ENDPOINTS = {
  ...appointmentEndpoints,
  ...auditEndpoints,
  ...billEndpoints,
  ...cashBookEndpoints,
  ...centreEndpoints,
  ...chartEndpoints,
  ...clinicEndpoints,
  ...exportEndpoints,
  ...feeEndpoints,
  ...followUpEndpoints,
  ...groupEndpoints,
  ...importEndpoints,
  ...inviteEndpoints,
  ...labValueEndpoints,
  ...letterEndpoints,
  ...linkingEndpoints,
  ...medicineEndpoints,
  ...memberEndpoints,
  ...mergeEndpoints,
  ...noticeEndpoints,
  ...orderEndpoints,
  ...paperEndpoints,
  ...passwordEndpoints,
  ...twoStepEndpoints,
  ...patientEndpoints,
  ...phoneEndpoints,
  ...prescriptionEndpoints,
  ...queueEndpoints,
  ...recallEndpoints,
  ...reportEndpoints,
  ...sessionEndpoints,
  ...summaryEndpoints,
  ...systemEndpoints,
  ...visitEndpoints,
  ...vitalsEndpoints,
  ...waitingRoomEndpoints,
};

export type EndpointName = keyof typeof ENDPOINTS;
export type EndpointOf<Name extends EndpointName> = (typeof ENDPOINTS)[Name];

type Sent<Name extends EndpointName, Part extends string> =
  EndpointOf<Name> extends Record<Part, infer Schema> ? z.input<Schema> : undefined;

export type ParamsOf<Name extends EndpointName> = Sent<Name, 'params'>;
export type QueryOf<Name extends EndpointName> = Sent<Name, 'query'>;
export type BodyOf<Name extends EndpointName> = Sent<Name, 'body'>;

/** The JSON reply, or `File` where the reply is a file or stream. */
export type ReplyOf<Name extends EndpointName, File = unknown> =
  EndpointOf<Name> extends {reply: infer Reply}
    ? Reply extends string
      ? File
      : z.output<Reply>
    : void;

export type RoleOf<Name extends EndpointName> =
  EndpointOf<Name> extends {allow: readonly (infer Allowed extends Role)[]} ? Allowed : Role;

export type IsPublic<Name extends EndpointName> =
  EndpointOf<Name> extends {allow: 'anyone'} ? true : false;

export type TakesFile<Name extends EndpointName> =
  EndpointOf<Name> extends {upload: object} ? true : false;
