import type {AnyCall} from './call';

/** Each trusted proxy appends its client's address. Entries further left can be forged. */
export const clientAddress = ({http, services}: Pick<AnyCall, 'http' | 'services'>) => {
  const forwarded = http.req.header('x-forwarded-for')?.split(',') ?? [];
  const direct = http.env.incoming.socket.remoteAddress ?? '';
  return [...forwarded, direct].at(-1 - services.trustedProxies)?.trim() ?? direct;
};
