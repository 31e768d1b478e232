const NORMAL_CLOSE_CODE = 1000;

/** Returns the transport of `createFakeTcpSocket` that reaches the fake printer through the dev server at `apiUrl`. */
export function createPrinterTransport(apiUrl) {
  return function openTransport({ onOpen, onData, onClose }) {
    const webSocket = new WebSocket(`${apiUrl.replace(/^http/, 'ws')}/dev/printer/socket`);
    webSocket.binaryType = 'arraybuffer';
    // The only text message says that the TCP connection is open.
    webSocket.onmessage = ({ data }) => (typeof data === 'string' ? onOpen() : onData(new Uint8Array(data)));
    webSocket.onclose = ({ code }) => onClose({ hasFailed: code !== NORMAL_CLOSE_CODE });
    return {
      write(bytes, callback) {
        webSocket.send(bytes);
        callback();
      },
      close: () => webSocket.close(NORMAL_CLOSE_CODE),
    };
  };
}
