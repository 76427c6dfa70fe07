import problems from '../../../contract/problems/followUps.json';
import common from './en/common.json';
import wait from './en/wait.json';
import hindiCommon from './hi/common.json';
import hindiProblems from './hi/problems/followUps.json';
import hindiWait from './hi/wait.json';

/** What a token link and a display can say. Both languages weigh less than one more round trip. */
export const LINK_TEXTS = {
  en: {common, wait, problems},
  hi: {common: hindiCommon, wait: hindiWait, problems: hindiProblems},
};
