/**
 * An HTTP client for demo data, tests and benchmarks. `send` returns `{status, body, headers}`.
 * `get`, `post`, `put` and `delete` return the body and throw on an error status. A FormData body goes as multipart.
 */
export function createApiClient(apiUrl, token) {
  async function sendRequest(method, path, body) {
    const isJson = body !== undefined && !(body instanceof FormData);
    const response = await fetch(apiUrl + path, {
      method,
      headers: {
        ...(token && { Authorization: `Bearer ${token}` }),
        ...(isJson && { 'Content-Type': 'application/json' }),
      },
      body: isJson ? JSON.stringify(body) : body,
    });
    const bytes = Buffer.from(await response.arrayBuffer());
    const hasJson = response.headers.get('Content-Type')?.startsWith('application/json');
    return { status: response.status, headers: response.headers, body: hasJson ? JSON.parse(bytes) : bytes };
  }

  async function sendOrThrow(method, path, body) {
    const response = await sendRequest(method, path, body);
    if (response.status >= 400) {
      throw new Error(`${method} ${path} returned ${response.status}: ${JSON.stringify(response.body)}`);
    }
    return response.body;
  }

  return {
    apiUrl,
    token,
    send: sendRequest,
    get: (path) => sendOrThrow('GET', path),
    post: (path, body) => sendOrThrow('POST', path, body),
    put: (path, body) => sendOrThrow('PUT', path, body),
    delete: (path, body) => sendOrThrow('DELETE', path, body),
  };
}

/** Builds a multipart body with `bytes` in the field `file`. */
export function createFileForm(bytes, fileName) {
  const form = new FormData();
  form.append('file', new Blob([bytes]), fileName);
  return form;
}
