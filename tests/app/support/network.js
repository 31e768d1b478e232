/** Returns an HTTP interceptor that drops each request whose URL matches `urlPattern`. */
export function failRequestsTo(urlPattern) {
  return (url, init, sendRequest) =>
    urlPattern.test(url) ? Promise.reject(new TypeError('Network request failed')) : sendRequest();
}
