import BlobUtil from 'react-native-blob-util';

import {type Download, DownloadError} from '../device/files';

const CHECK_EVERY_MS = 500;
const STALL_MS = 60_000;

/** On Android the library never times out, and counts no bytes of a chunked reply, so the file is watched. */
export const downloadTo = async (
  target: string,
  url: string,
  {token, onProgress}: Pick<Download, 'token' | 'onProgress'>,
) => {
  const task = BlobUtil.config({path: target}).fetch('GET', url, {
    Authorization: `Bearer ${token}`,
  });
  let received = 0;
  // Counted in checks and not by the clock, since timers stop in the background.
  let stillMs = 0;

  const timer = setInterval(async () => {
    const size = await BlobUtil.fs.stat(target).then(
      file => Number(file.size),
      () => 0,
    );
    stillMs = size > received ? 0 : stillMs + CHECK_EVERY_MS;
    if (size > received) {
      received = size;
      onProgress?.(size);
    } else if (stillMs >= STALL_MS) {
      void task.cancel();
    }
  }, CHECK_EVERY_MS);

  const {status} = (await task.finally(() => clearInterval(timer))).info();
  if (status !== 200) {
    throw new DownloadError(status);
  }
};
