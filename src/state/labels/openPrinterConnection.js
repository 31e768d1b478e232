/**
 * Starts a connection to `printer`. The methods never reject: a wait that ends because of a timeout, an error or a
 * closed socket resolves to a falsy value. Call one at a time, and `destroySocket` last.
 */
export default function openPrinterConnection({ tcpSocket, clock }, { host, port, isWifiOnly }, connectTimeoutMs) {
  const state = { isConnected: false, isWritten: false, isClosed: false, hasFailed: false, replyBytes: [] };
  let checkPendingWait = null;

  function updateState(fields) {
    Object.assign(state, fields);
    checkPendingWait?.();
  }

  function waitUntil(getResult, timeoutMs) {
    return new Promise((resolve) => {
      const timer = clock.setTimeout(endWait, timeoutMs);
      function endWait() {
        clock.clearTimeout(timer);
        checkPendingWait = null;
        resolve(getResult());
      }
      checkPendingWait = () => (getResult() || state.isClosed) && endWait();
      checkPendingWait();
    });
  }

  // On Android `interface` binds the whole process to Wi-Fi until it restarts, so it is a printer's opt-in setting.
  const options = { host, port, connectTimeout: connectTimeoutMs, ...(isWifiOnly && { interface: 'wifi' }) };
  const socket = tcpSocket.createConnection(options, () => updateState({ isConnected: true }));
  socket.on('data', (bytes) => updateState({ replyBytes: state.replyBytes.concat(Array.from(bytes)) }));
  socket.on('error', () => updateState({ isClosed: true, hasFailed: true }));
  socket.on('end', () => updateState({ isClosed: true }));
  socket.on('close', () => updateState({ isClosed: true }));

  function startWrite(bytes, callback) {
    // A write after the printer has closed its side throws in native code, where JavaScript cannot catch it.
    // The library takes the callback as its third parameter only.
    if (!state.isClosed) socket.write(bytes, undefined, callback);
  }

  return {
    waitForConnect: (timeoutMs = connectTimeoutMs) => waitUntil(() => state.isConnected, timeoutMs),
    isClosed: () => state.isClosed,

    /** Resolves to true once the operating system has accepted all of `bytes`. */
    writeBytes(bytes, timeoutMs) {
      state.isWritten = false;
      startWrite(bytes, (error) => updateState({ isWritten: !error }));
      return waitUntil(() => state.isWritten, timeoutMs);
    },

    /** Resolves to the first truthy result of `parseReply(replyBytes)`. */
    sendQuery(bytes, parseReply, timeoutMs) {
      state.replyBytes = [];
      startWrite(bytes);
      return waitUntil(() => parseReply(state.replyBytes), timeoutMs);
    },

    /** Resolves to true when the socket closes without an error. Android drops writes that are still pending. */
    endSocket(timeoutMs) {
      if (!state.isClosed) socket.end();
      return waitUntil(() => state.isClosed && !state.hasFailed, timeoutMs);
    },

    destroySocket: () => socket.destroy(),
  };
}
