/** Opens an event stream and collects what arrives in `events`, as `{type, id}`. */
export const openEvents = async (url, token, path = '/events') => {
  const abort = new AbortController();
  const response = await fetch(url + path, {
    headers: token ? {authorization: `Bearer ${token}`} : {},
    signal: abort.signal,
  });
  const stream = {status: response.status, events: [], isClosed: false, close: () => abort.abort()};

  const read = async () => {
    let unread = '';
    for await (const text of response.body.pipeThrough(new TextDecoderStream())) {
      const frames = (unread + text).split('\n\n');
      unread = frames.pop();
      for (const frame of frames) {
        const [, type, data] = /^event: (.*)\ndata: (.*)$/.exec(frame);
        if (type !== 'heartbeat') {
          stream.events.push({type, ...JSON.parse(data)});
        }
      }
    }
  };
  const markClosed = () => {
    stream.isClosed = true;
  };
  read().then(markClosed, markClosed);
  return stream;
};
