import {fileURLToPath} from 'node:url';
import {build, type InlineConfig, mergeConfig, type Plugin} from 'vite';

import {LINK_PAGE} from '../../contract/privateAddresses.ts';
import {OLDEST_BROWSERS} from '../browsers.ts';
import {sharedConfig} from '../sharedConfig.ts';
import {compileEagerly} from './compileEagerly.ts';

/** The package does not declare it, so parsers that no browser uses would be kept. */
const svgHasNoSideEffects: Plugin = {
  name: 'turnwell:svg-has-no-side-effects',
  transform: {filter: {id: /react-native-svg/}, handler: () => ({moduleSideEffects: false})},
};

/** Names the page's code in the HTML, so that it loads beside the entry and not a round trip later. */
const loadPageEarly: Plugin = {
  name: 'turnwell:load-page-early',
  transformIndexHtml: (_html, {chunk}) =>
    chunk?.dynamicImports.map(file => ({
      tag: 'script',
      attrs: {type: 'module', crossorigin: true, src: `/app/${file}`},
      injectTo: 'head',
    })),
};

/** A build of its own, since it is for older browsers and must share no chunk with the app. */
export const buildLinkPage = (outDir: string, logLevel: InlineConfig['logLevel']) =>
  build(
    mergeConfig(sharedConfig(), {
      configFile: false,
      logLevel,
      plugins: [loadPageEarly, svgHasNoSideEffects, compileEagerly(/./)],
      build: {
        outDir,
        emptyOutDir: false,
        assetsDir: 'assets/link',
        target: OLDEST_BROWSERS.link,
        modulePreload: {polyfill: false},
        rolldownOptions: {
          input: fileURLToPath(new URL('../link.html', import.meta.url)),
          output: {
            codeSplitting: {
              groups: [
                {name: 'start', tags: ['$initial']},
                {name: 'page', test: /preparePage/},
              ],
            },
          },
        },
      },
    } satisfies InlineConfig),
  );

/** The page for token links and displays: built after the app, and served in development. */
export const linkPage = (): Plugin => ({
  name: 'turnwell:link-page',
  configureServer: ({middlewares}) => {
    middlewares.use((request, _response, next) => {
      if (LINK_PAGE.test(request.url ?? '')) {
        request.url = '/app/link.html';
      }
      next();
    });
  },
  async writeBundle() {
    const {config} = this.environment;
    await buildLinkPage(config.build.outDir, config.logLevel);
  },
});
