/** For a file that the server names. A name that a user typed would need encoding. */
export const fileHeaders = (
  {name, mimeType}: {name: string; mimeType: string},
  disposition: 'attachment' | 'inline' = 'attachment',
) => ({'content-type': mimeType, 'content-disposition': `${disposition}; filename="${name}"`});
