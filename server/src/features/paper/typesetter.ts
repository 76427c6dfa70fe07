import {serveTask} from '../../shared/processes/serveTask';
import {createTypesetter} from './createTypesetter';

void serveTask(createTypesetter());
