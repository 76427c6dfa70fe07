import {eq} from 'drizzle-orm';
import {Hono} from 'hono';
import * as z from 'zod';

import {idInput, instantInput} from '../contract/schemas/common';
import {patients} from '../server/src/features/patients/tables';
import type {HttpEnv} from '../server/src/shared/http/call';
import {foundOrDenied} from '../server/src/shared/refusals/Refusal';
import {validate} from '../server/src/shared/refusals/validate';
import type {Services} from '../server/src/shared/services';
import {devPage} from './devPage';
import {runDueWork, waitForJobs} from './runDueWork';
import type {StandIns} from './standIns';

const clockInput = z.object({now: instantInput});

export const devRoutes = (services: Services, {messages, setClock}: StandIns) =>
  new Hono<HttpEnv>()
    .get('/dev', http =>
      http.html(devPage(messages), 200, {
        'content-security-policy': "default-src 'self'; style-src 'unsafe-inline'",
      }),
    )
    .get('/dev/messages', async http => {
      await waitForJobs(services);
      return http.json({items: messages});
    })
    .post('/dev/clock', async http => {
      // Otherwise a message that was just queued could expire first.
      await waitForJobs(services);
      setClock(validate(clockInput, await http.req.json().catch(() => ({}))).now);
      await runDueWork(services);
      return http.json({now: services.clock()});
    })
    .get('/dev/baseline', async http => {
      const id = validate(idInput, http.req.query('patientId'));
      return http.json(
        foundOrDenied(await services.unscopedDb.select().from(patients).where(eq(patients.id, id))),
      );
    });
