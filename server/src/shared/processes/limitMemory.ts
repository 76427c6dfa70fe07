import {Worker} from 'node:worker_threads';

// It has a thread of its own, since the main one may allocate for seconds without a pause.
const WATCH = `
  const {workerData: maxBytes} = require('node:worker_threads');
  setInterval(() => process.memoryUsage.rss() > maxBytes && process.kill(process.pid, 'SIGKILL'), 10)`;

/** Kills this process if it outgrows `maxBytes`. Node's own limit counts neither buffers nor decoded text. */
export const limitMemory = (maxBytes: number) =>
  new Worker(WATCH, {eval: true, execArgv: [], workerData: maxBytes}).unref();
