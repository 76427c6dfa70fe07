import type {Plugin} from 'vite';

/** vite-plugin-rnw fills in missing exports, which turns a bad import into a crash on load. */
export const refuseShims = (): Plugin => ({
  name: 'turnwell:refuse-shims',
  enforce: 'post',
  config: () => ({build: {rolldownOptions: {shimMissingExports: false}}}),
});
