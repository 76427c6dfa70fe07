/** The multipart body of a report upload. */
export const reportForm = (bytes: Uint8Array, name: string, fields: Record<string, string>) => {
  const form = new FormData();
  Object.entries(fields).forEach(([field, value]) => form.append(field, value));
  form.append('file', new Blob([new Uint8Array(bytes)]), name);
  return form;
};
