const PLAIN_NAME = /^[\w.-]+$/;

export const fileHeaders = (
  {name, mimeType}: {name: string; mimeType: string},
  disposition: 'attachment' | 'inline' = 'attachment',
) => ({
  'content-type': mimeType,
  'content-disposition': PLAIN_NAME.test(name)
    ? `${disposition}; filename="${name}"`
    : `${disposition}; filename*=UTF-8''${encodeURIComponent(name)}`,
});
