const {existsSync, readFileSync} = require('node:fs');
const {parseEnv} = require('node:util');

/** The address that react-native-dotenv will put in the bundle. Later sources win. */
exports.readApiUrl = mode =>
  ['.env', `.env.${mode}`, '.env.local', `.env.${mode}.local`]
    .filter(existsSync)
    .map(file => parseEnv(readFileSync(file, 'utf8')).API_URL)
    .concat(process.env.API_URL)
    .findLast(Boolean);
