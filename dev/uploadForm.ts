/** The multipart body of an upload. */
export const uploadForm = (
  content: Uint8Array | string,
  name: string,
  fields: Record<string, unknown> = {},
) => {
  const form = new FormData();
  Object.entries(fields).forEach(([field, value]) =>
    form.append(field, typeof value === 'object' ? JSON.stringify(value) : String(value)),
  );
  form.append('file', new Blob([Buffer.from(content)]), name);
  return form;
};
