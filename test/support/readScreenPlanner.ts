import {build} from 'esbuild';

const LISTS = /^\.\/|\/contract\//;

// Node cannot load React Native, and only the lists' names, paths and audiences are wanted here.
const listsOnly = {
  name: 'lists-only',
  setup: ({onResolve, onLoad}) => {
    onResolve({filter: /./}, ({path, importer}) =>
      LISTS.test(path) || !importer.includes('/src/app/') ? null : {path, namespace: 'left-out'},
    );
    onLoad({filter: /./, namespace: 'left-out'}, () => ({contents: 'module.exports = {};'}));
  },
};

/** The app's own `planScreens`, without the screens' code. */
export const readScreenPlanner = async () => {
  const {outputFiles} = await build({
    entryPoints: ['./src/app/planScreens.ts'],
    bundle: true,
    format: 'esm',
    write: false,
    plugins: [listsOnly],
  });
  const lists = await import(`data:text/javascript,${encodeURIComponent(outputFiles[0].text)}`);
  return lists.planScreens;
};
