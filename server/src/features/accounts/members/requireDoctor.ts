import {and, eq} from 'drizzle-orm';

import type {AccessScope} from '../../../shared/access/accessScope';
import {foundOrDenied} from '../../../shared/refusals/Refusal';
import {members} from '../tables';

export const requireDoctor = async (scope: AccessScope, id: string) =>
  foundOrDenied(
    await scope.select(members, and(eq(members.id, id), eq(members.role, 'doctor')), {
      id: members.id,
    }),
  );
