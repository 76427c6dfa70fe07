import {overHttp} from '../../support/createMachine';

const misdirect = text =>
  text.replaceAll(/\/medicines\/(changes|knowledge)|\/lab-tests/g, '/left-out');

/** The same server, but devices get no catalogue from it. Storing that is most of a device's work. */
export const withoutCatalogue = server => ({
  ...server,
  adapter: ({url, params, ...config}) =>
    (server.adapter ?? overHttp)({
      ...config,
      url: misdirect(url),
      params: params?.reads ? {reads: misdirect(params.reads)} : params,
    }),
});
