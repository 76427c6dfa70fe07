import {serveTask} from '../../shared/processes/serveTask';
import {redrawImage} from './redrawImage';

void serveTask(redrawImage);
