// Enforces where react-native-tcp-socket differs from Node's `net`, taking the stricter of Android and iOS:
// - Only `connectTimeout` limits a connect, and iOS truncates it to seconds.
// - `write` calls only its third parameter back. It throws for an ArrayBuffer, before the connect and after a close.
// - `end` and `destroy` drop the writes that have not called back.
// - Errors have no `code`, and `close` has no argument.
import { createEmitter } from './emitter.js';

function convertToBytes(data) {
  if (typeof data === 'string') return new TextEncoder().encode(data);
  if (data instanceof Uint8Array || Array.isArray(data)) return Uint8Array.from(data);
  throw new TypeError(`Invalid data, chunk must be a string or buffer, not ${typeof data}`);
}

function createSocket({ openTransport, clock }, options, onConnect) {
  const emitters = { data: createEmitter(), error: createEmitter(), end: createEmitter(), close: createEmitter() };
  let readyState = 'opening';
  let connectTimer = null;

  function closeSocket(errorMessage) {
    if (readyState === 'closed') return;
    readyState = 'closed';
    clock.clearTimeout(connectTimer);
    transport.close();
    if (errorMessage) emitters.error.emit(new Error(errorMessage));
  }

  const transport = openTransport({
    onOpen() {
      if (readyState === 'closed') return;
      readyState = 'open';
      clock.clearTimeout(connectTimer);
      onConnect?.();
    },
    onData: emitters.data.emit,
    onClose({ hasFailed }) {
      closeSocket(hasFailed ? 'Connection reset' : null);
      emitters.close.emit();
    },
  });
  if (options.connectTimeout) {
    const timeoutMs = Math.floor(options.connectTimeout / 1000) * 1000;
    connectTimer = clock.setTimeout(() => closeSocket('Attempt to connect to host timed out'), timeoutMs);
  }

  const socket = {
    options,
    destroyed: false,
    on(eventName, listener) {
      emitters[eventName].subscribe(listener);
      return socket;
    },
    write(data, _encoding, callback) {
      if (readyState !== 'open') throw new Error('Socket is closed.');
      const bytes = convertToBytes(data);
      // The native module writes on another thread, which a close can overtake.
      clock.setTimeout(() => readyState === 'open' && transport.write(bytes, (error) => !error && callback?.()), 0);
    },
    end: () => closeSocket(),
    destroy() {
      socket.destroyed = true;
      closeSocket();
    },
  };
  return socket;
}

function openRefusedTransport({ onClose }) {
  const timer = setTimeout(() => onClose({ hasFailed: true }), 0);
  return { close: () => clearTimeout(timer) };
}

/** In the fake network, 192.0.2.0/24, only .50 and .51 listen. */
const isUnusedHost = (host) => /^192\.0\.2\.(?!5[01]$)/.test(host);

/** Builds the `tcpSocket` adapter. Every socket that connects uses `openTransport`, whatever its `host` and `port`. */
export function createFakeTcpSocket({ openTransport, clock }) {
  const sockets = [];
  let maxLiveSocketCount = 0;
  let isRejecting = false;

  return {
    probeLimits: { timeoutMs: 1000, concurrency: 2 },
    createConnection(options, onConnect) {
      const isRejected = isRejecting || isUnusedHost(options.host);
      const socket = createSocket(
        { clock, openTransport: isRejected ? openRefusedTransport : openTransport },
        options,
        onConnect,
      );
      sockets.push(socket);
      maxLiveSocketCount = Math.max(maxLiveSocketCount, sockets.filter(({ destroyed }) => !destroyed).length);
      return socket;
    },

    sockets,
    /** Returns the most sockets that existed at once without `destroy` having been called. */
    getMaxLiveSocketCount: () => maxLiveSocketCount,
    /** Fails connections at once, as a busy printer does, or iOS while it asks for local network permission. */
    setRejecting(value) {
      isRejecting = value;
    },
  };
}
