import {keepLocalCopy, pick} from '@react-native-documents/picker';
import {toByteArray} from 'base64-js';
import {Platform} from 'react-native';
import BlobUtil from 'react-native-blob-util';
import {launchCamera, launchImageLibrary} from 'react-native-image-picker';
import type {ImagePickerResponse, OptionsCommon} from 'react-native-image-picker';
import {PERMISSIONS, request, RESULTS} from 'react-native-permissions';

import {FILE_KINDS} from '../device/files';
import type {FileKind, Files, PickedFile, PickResult} from '../device/files';
import {toFileUri} from './createTempFolder';
import type {TempFolder} from './createTempFolder';
import {isPickerCancelled} from './isPickerCancelled';

const APPLE_TYPES: Record<FileKind, string[]> = {
  pdf: ['com.adobe.pdf'],
  jpeg: ['public.jpeg'],
  png: ['public.png'],
  csv: ['public.delimited-values-text', 'public.plain-text'],
  xlsx: ['org.openxmlformats.spreadsheetml.sheet'],
};

/** The long side of an A4 page at 300 dots an inch. */
const PHOTO_SIDE = 3508;

const PHOTO_OPTIONS: OptionsCommon = {
  mediaType: 'photo',
  maxWidth: PHOTO_SIDE,
  maxHeight: PHOTO_SIDE,
  // Any quality below 1 makes the picker encode the photo again, which turns HEIC into JPEG.
  quality: 0.9,
  assetRepresentationMode: 'compatible',
};

const toFailedPick = (error: unknown): PickResult => ({
  status: isPickerCancelled(error) ? 'cancelled' : 'unavailable',
});

export const createPhoneFiles = (tempFolder: TempFolder): Files => {
  const toPickedFile = async (
    path: string,
    name: string,
    mimeType: string,
  ): Promise<PickedFile> => ({
    name,
    mimeType,
    size: Number((await BlobUtil.fs.stat(path)).size),
    // React Native's FormData takes a file by its address, which the DOM's types do not know.
    appendTo: (form, field) =>
      form.append(field, {uri: toFileUri(path), name, type: mimeType} as unknown as Blob),
    readBytes: async () => toByteArray(await BlobUtil.fs.readFile(path, 'base64')),
    release: () => tempFolder.remove(path),
  });

  const importFile = async (uri: string, name: string, mimeType: string): Promise<PickResult> => ({
    status: 'picked',
    file: await toPickedFile(await tempFolder.moveIn(uri, name), name, mimeType),
  });

  const importPhoto = async ({
    didCancel,
    errorCode,
    assets,
  }: ImagePickerResponse): Promise<PickResult> => {
    const photo = assets?.[0];
    if (didCancel) {
      return {status: 'cancelled'};
    }
    if (!photo?.uri) {
      return {status: errorCode === 'permission' ? 'denied' : 'unavailable'};
    }
    // The picker reports the original's type, though all but PNG have become JPEG.
    return photo.type === 'image/png'
      ? importFile(photo.uri, 'photo.png', 'image/png')
      : importFile(photo.uri, 'photo.jpg', 'image/jpeg');
  };

  const takePhoto = async (): Promise<PickResult> => {
    // On iOS the picker shows a refused camera as a black screen. Android's camera app needs no permission.
    const access = Platform.OS === 'ios' ? await request(PERMISSIONS.IOS.CAMERA) : RESULTS.GRANTED;
    if (access !== RESULTS.GRANTED) {
      return {status: access === RESULTS.UNAVAILABLE ? 'unavailable' : 'denied'};
    }
    return importPhoto(await launchCamera(PHOTO_OPTIONS));
  };

  const pickFile = async (kinds: readonly FileKind[]): Promise<PickResult> => {
    const [picked] = await pick({
      type: kinds.flatMap<string>(kind =>
        Platform.OS === 'ios' ? APPLE_TYPES[kind] : FILE_KINDS[kind].mimeTypes,
      ),
    });
    const name = picked.name ?? 'document';
    const mimeType = picked.type ?? 'application/octet-stream';
    // iOS returns a copy; Android grants temporary access to the original.
    if (Platform.OS === 'ios') {
      return importFile(picked.uri, name, mimeType);
    }
    const [copy] = await keepLocalCopy({
      files: [{uri: picked.uri, fileName: 'picked'}],
      destination: 'cachesDirectory',
    });
    return copy.status === 'success'
      ? importFile(copy.localUri, name, mimeType)
      : {status: 'unavailable'};
  };

  return {
    takePhoto: () => takePhoto().catch(toFailedPick).finally(tempFolder.removePickerCopies),
    pickPhoto: () =>
      launchImageLibrary(PHOTO_OPTIONS)
        .then(importPhoto)
        .catch(toFailedPick)
        .finally(tempFolder.removePickerCopies),
    pickFile: kinds => pickFile(kinds).catch(toFailedPick),
    fromBytes: async content =>
      toPickedFile(await tempFolder.write(content), content.name, content.mimeType),
    releaseAll: tempFolder.empty,
  };
};
