import {serveTask} from '../../shared/processes/serveTask';
import {fitPicture} from './fitPicture';

void serveTask(fitPicture);
