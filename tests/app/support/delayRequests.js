/** Delays the requests of `device` whose URL or Authorization header includes `text`, until the returned function is called. */
export default function delayRequests(device, text) {
  let resumeRequests;
  const resumption = new Promise((resolve) => (resumeRequests = resolve));
  device.adapters.http.setInterceptor((url, init, sendRequest) =>
    `${url} ${init.headers.Authorization}`.includes(text) ? resumption.then(() => sendRequest()) : sendRequest(),
  );
  return resumeRequests;
}
