/** Delays the requests of `device` whose URL includes `urlPart`, until the returned function is called. */
export default function delayRequests(device, urlPart) {
  let resumeRequests;
  const resumption = new Promise((resolve) => (resumeRequests = resolve));
  device.adapters.http.setInterceptor((url, init, sendRequest) =>
    url.includes(urlPart) ? resumption.then(() => sendRequest()) : sendRequest(),
  );
  return resumeRequests;
}
