import {execSync} from 'node:child_process';

export const BROWSER_APP_FOLDER = 'dist/web';

const buildBrowserApp = () => {
  if (!process.env.E2E_SKIP_BUILD) {
    execSync('npx vite build --config web/vite.config.ts --logLevel error', {stdio: 'inherit'});
  }
};

export default buildBrowserApp;
