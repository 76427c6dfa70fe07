import buildBrowserApp from './buildBrowserApp';
import {prepareRun} from './prepareRun';

const setUpPlaywright = () => {
  buildBrowserApp();
  return prepareRun(['test/support/startAppServer.ts']);
};

export default setUpPlaywright;
