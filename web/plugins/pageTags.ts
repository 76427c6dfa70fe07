import type {Plugin} from 'vite';

const ICONS = [
  {rel: 'icon', href: '/app/favicon-48.png', sizes: '48x48'},
  {rel: 'icon', href: '/app/favicon.svg', type: 'image/svg+xml'},
  {rel: 'apple-touch-icon', href: '/app/apple-touch-icon.png'},
];

/** Gives each page its icons, and the check for a browser that is too old. */
export const pageTags = (): Plugin => ({
  name: 'turnwell:page-tags',
  transformIndexHtml: () => [
    ...ICONS.map(attrs => ({tag: 'link', attrs, injectTo: 'head' as const})),
    {tag: 'script', attrs: {async: true, src: '/app/checkBrowser.js'}, injectTo: 'body'},
  ],
});
