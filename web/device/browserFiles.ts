import {FILE_KINDS} from '../../src/shared/device/files';
import type {
  FileContent,
  FileKind,
  Files,
  PickedFile,
  PickResult,
} from '../../src/shared/device/files';

export const toFile = ({name, mimeType, bytes}: FileContent) =>
  new File([bytes.slice()], name, {type: mimeType});

export const toPickedFile = (file: File): PickedFile => ({
  name: file.name,
  mimeType: file.type,
  size: file.size,
  appendTo: (form, field) => form.append(field, file),
  readBytes: async () => new Uint8Array(await file.arrayBuffer()),
  release: async () => {},
});

const choose = (kinds: readonly FileKind[], capture?: 'environment') =>
  new Promise<PickResult>(resolve => {
    const input = document.createElement('input');
    input.type = 'file';
    input.hidden = true;
    // Safari turns a HEIC photo into JPEG as long as HEIC is not on this list.
    input.accept = kinds
      .flatMap(kind => [...FILE_KINDS[kind].mimeTypes, ...FILE_KINDS[kind].extensions])
      .join(',');
    if (capture) {
      input.setAttribute('capture', capture);
    }

    const finish = () => {
      const file = input.files?.[0];
      input.remove();
      resolve(file ? {status: 'picked', file: toPickedFile(file)} : {status: 'cancelled'});
    };
    input.addEventListener('change', finish);
    input.addEventListener('cancel', finish);
    // Safari reports nothing from an input that is outside the page.
    document.body.append(input);
    input.click();
  });

export const browserFiles: Files = {
  takePhoto: () => choose(['jpeg'], 'environment'),
  pickPhoto: () => choose(['jpeg', 'png']),
  pickFile: kinds => choose(kinds),
  fromBytes: async content => toPickedFile(toFile(content)),
};
