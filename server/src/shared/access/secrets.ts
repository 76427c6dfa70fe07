import {hash, randomBytes} from 'node:crypto';

export const newSecret = () => randomBytes(32).toString('base64url');

export const digest = (content: string | Uint8Array) => hash('sha256', content, 'base64url');
