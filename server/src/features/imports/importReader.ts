import {isProblemCode} from '../../../../contract/problems/problems';
import {Refusal} from '../../shared/refusals/Refusal';
import type {PlanRequest, ReaderAnswer} from './plan';
import {planImport} from './planImport';

// The entry of the process that `askReader` starts.

const toAnswer = (error: unknown): ReaderAnswer => {
  if (error instanceof Refusal && isProblemCode(error.body.code)) {
    return {refusal: {status: error.status, code: error.body.code, values: error.body.values}};
  }
  return {fault: error};
};

process.on('message', async (request: PlanRequest) => {
  process.send?.(await planImport(request).then((plan): ReaderAnswer => ({plan}), toAnswer));
});
