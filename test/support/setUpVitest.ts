import {ENTRY_POINTS} from '../../scripts/buildServer';
import {prepareRun} from './prepareRun';

export const setup = () => prepareRun(ENTRY_POINTS);
