import {and, eq} from 'drizzle-orm';

import type {AccessScope} from '../../../shared/access/accessScope';
import {members} from '../tables';

export const requireDoctor = (scope: AccessScope, id: string) =>
  scope.find(members, and(eq(members.id, id), eq(members.role, 'doctor')));
