type CallOptions = {body?: unknown; headers?: Record<string, string>};

/** Speaks HTTP as one signed-in person. `call` gives any answer; the rest throw on a refusal. */
export const createApiClient = (url: string, token?: string) => {
  const call = async <Reply>(method: string, path: string, {body, headers}: CallOptions = {}) => {
    const isJson = body !== undefined && !(body instanceof FormData);
    const response = await fetch(url + path, {
      method: method.toUpperCase(),
      body: isJson ? JSON.stringify(body) : body,
      headers: {
        ...(token && {authorization: `Bearer ${token}`}),
        ...(isJson && {'content-type': 'application/json'}),
        ...headers,
      },
    });
    const bytes = Buffer.from(await response.arrayBuffer());
    const holdsJson = response.headers.get('content-type')?.includes('json');
    return {
      status: response.status,
      headers: response.headers,
      bytes,
      body: (holdsJson ? JSON.parse(bytes.toString()) : undefined) as Reply,
    };
  };

  const succeed =
    (method: string) =>
    async <Reply>(path: string, body?: unknown) => {
      const reply = await call<Reply>(method, path, {body});
      if (reply.status >= 400) {
        throw new Error(`${method} ${path} answered ${reply.status}: ${reply.bytes}`);
      }
      return reply.body;
    };

  return {
    call,
    get: succeed('GET'),
    post: succeed('POST'),
    put: succeed('PUT'),
    patch: succeed('PATCH'),
    delete: succeed('DELETE'),
  };
};
