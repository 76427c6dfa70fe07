const {readFileSync} = require('node:fs');
const {dirname, resolve} = require('node:path');
const {buildSync} = require('esbuild');

const SCRIPT_TAG = /<script type="module" src="(.+?)"><\/script>/;

/** A page as one string, with its script and all that the script imports inside it. */
exports.inlinePage = file =>
  readFileSync(file, 'utf8').replace(SCRIPT_TAG, (_tag, entry) => {
    const {outputFiles} = buildSync({
      entryPoints: [resolve(dirname(file), entry)],
      bundle: true,
      minify: true,
      write: false,
      format: 'esm',
      target: ['safari15', 'chrome90'],
      loader: {'.wasm': 'dataurl', '.pfb': 'dataurl'},
    });
    return `<script type="module">${outputFiles[0].text}</script>`;
  });
