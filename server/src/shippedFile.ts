import {fileURLToPath} from 'node:url';

/** A file that ships beside the code. The build keeps the code one folder down, as it is here. */
export const shippedFile = (path: string) => fileURLToPath(new URL(`../${path}`, import.meta.url));
