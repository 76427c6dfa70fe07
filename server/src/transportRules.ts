import {BlockList, isIPv6} from 'node:net';
import pg from 'pg';

const LOOPBACK = new BlockList();
LOOPBACK.addSubnet('127.0.0.0', 8);
LOOPBACK.addAddress('::1', 'ipv6');

/** By its spelling alone: any other name could come to mean another machine. */
export const isLoopback = (host: string) => {
  const address = host.replace(/^\[(.*)\]$/, '$1');
  return (
    address.toLowerCase() === 'localhost' ||
    LOOPBACK.check(address, isIPv6(address) ? 'ipv6' : 'ipv4')
  );
};

/** Gives the address with TLS required wherever it leaves the machine, or null if it cannot have it. */
type TransportRule = (address: string, env: NodeJS.ProcessEnv) => string | null;

// The driver takes any other PGSSLMODE, a misspelt one too, for no TLS.
const SSL_MODES = ['disable', 'prefer', 'require', 'verify-ca', 'verify-full', 'no-verify'];

const postgresRule: TransportRule = (address, {PGSSLMODE = ''}) => {
  if (SSL_MODES.includes(PGSSLMODE) || /[?&]ssl(mode)?=[^&]/.test(address)) {
    return address;
  }
  // The driver says which host it would use, since a parameter or PGHOST can name one too.
  const {host} = new pg.Client(address);
  return host.startsWith('/') || isLoopback(host)
    ? address
    : `${address}${address.includes('?') ? '&' : '?'}sslmode=verify-full`;
};

const smtpRule: TransportRule = address => {
  const url = new URL(address);
  if (!isLoopback(url.hostname)) {
    url.searchParams.set('requireTLS', 'true');
  } else if (url.protocol === 'smtp:' && !url.search) {
    // A mail server on this machine often offers STARTTLS, with a certificate for another name.
    url.searchParams.set('tls.rejectUnauthorized', 'false');
  }
  return url.href;
};

const httpRule: TransportRule = address => {
  const {protocol, hostname} = new URL(address);
  return protocol === 'https:' || isLoopback(hostname) ? address : null;
};

/** Every setting that is an address. */
export const TRANSPORT_RULES: Record<string, TransportRule> = {
  DATABASE_URL: postgresRule,
  PUBLIC_URL: httpRule,
  SMTP_URL: smtpRule,
  SMS_GATEWAY_URL: httpRule,
  FILE_STORE_URL: httpRule,
};
