import {saveDocuments} from '@react-native-documents/picker';
import {Platform} from 'react-native';
import Share from 'react-native-share';

import {DownloadError} from '../device/files';
import type {Download, FileContent, Output, OutputResult} from '../device/files';
import {toFileUri} from './createTempFolder';
import type {TempFolder} from './createTempFolder';
import {downloadTo} from './downloadTo';
import {requestDrawing} from './drawingRequests';
import {isPickerCancelled} from './isPickerCancelled';
import Printer from './specs/NativePrinter';

export const createPhoneOutput = (serverUrl: string, tempFolder: TempFolder): Output => {
  const share = async (content: FileContent): Promise<OutputResult> => {
    const path = await tempFolder.write(content);
    const {success} = await Share.open({
      url: toFileUri(path),
      type: content.mimeType,
      failOnCancel: false,
    });
    // Android answers as soon as an app is chosen, before that app has read the file.
    if (Platform.OS === 'ios') {
      await tempFolder.remove(path);
    }
    return success ? 'done' : 'cancelled';
  };

  const saveAs = async (
    path: string,
    {name, mimeType}: FileContent | Download,
  ): Promise<OutputResult> => {
    try {
      const [{error}] = await saveDocuments({
        sourceUris: [toFileUri(path)],
        fileName: name,
        mimeType,
        copy: true,
      });
      if (error) {
        throw new Error(error);
      }
      return 'done';
    } catch (error) {
      if (isPickerCancelled(error)) {
        return 'cancelled';
      }
      throw error;
    }
  };

  const print = (method: 'printPdf' | 'printPicture') => async (content: FileContent) => {
    if (Printer) {
      const path = await tempFolder.write(content);
      await Printer[method](path, content.name || 'Turnwell').finally(() =>
        tempFolder.remove(path),
      );
    } else {
      // iOS offers its printers in the share sheet.
      await share(content);
    }
  };

  const drawPdf: Output['drawPdf'] = async drawing => ({
    name: drawing.name,
    mimeType: 'application/pdf',
    bytes: await requestDrawing({type: 'drawPdf', drawing}),
  });

  return {
    share,
    drawPdf,
    printPage: drawing => drawPdf(drawing).then(print('printPdf')),
    save: async content => {
      const path = await tempFolder.write(content);
      return saveAs(path, content).finally(() => tempFolder.remove(path));
    },
    printPdf: print('printPdf'),
    printPicture: print('printPicture'),
    // A receipt printer's own app takes a shared picture.
    printSlip: async slip => {
      await share({
        name: `token-${slip.figure}.png`,
        mimeType: 'image/png',
        bytes: await requestDrawing({type: 'drawSlip', slip}),
      });
    },
    download: async download => {
      const path = await tempFolder.reserve(download.name);
      try {
        await downloadTo(path, serverUrl + download.path, download);
        return await saveAs(path, download);
      } catch (error) {
        throw error instanceof DownloadError ? error : new DownloadError(null, error);
      } finally {
        await tempFolder.remove(path);
      }
    },
  };
};
