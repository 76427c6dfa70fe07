import type {Plugin} from 'vite';
import {VitePWA} from 'vite-plugin-pwa';

import {colors} from '../../src/shared/theme/colors.ts';

const registration: Plugin = {
  name: 'turnwell:service-worker-registration',
  apply: 'build',
  transformIndexHtml: {
    order: 'pre',
    handler: () => [
      {tag: 'script', attrs: {type: 'module', src: './offline/register.ts'}, injectTo: 'body'},
    ],
  },
};

/** The web manifest, and the service worker that starts a built app with no network. */
export const offlineApp = () => [
  registration,
  VitePWA({
    strategies: 'injectManifest',
    srcDir: 'offline',
    filename: 'serviceWorker.ts',
    injectRegister: false,
    includeManifestIcons: false,
    injectManifest: {
      rollupFormat: 'iife',
      // pdf.js's decoders are left out: the documents that need them come from the server.
      globPatterns: ['**/*.{html,js,mjs,css,svg}', '{assets/*,favicon-48}.png'],
      // An installed app shows links itself.
      globIgnores: ['link.html', 'assets/link/**'],
      maximumFileSizeToCacheInBytes: 8 * 1024 ** 2,
    },
    manifest: {
      id: '/app/',
      name: 'Turnwell',
      short_name: 'Turnwell',
      description: 'Clinic records, prescribing and a live waitlist.',
      display: 'standalone',
      theme_color: colors.page,
      background_color: colors.page,
      icons: [
        {src: 'icon-192.png', sizes: '192x192', type: 'image/png'},
        {src: 'icon-512.png', sizes: '512x512', type: 'image/png'},
        {src: 'icon-maskable-512.png', sizes: '512x512', type: 'image/png', purpose: 'maskable'},
      ],
    },
  }),
];
