import { Platform } from 'react-native';
import TcpSocket from 'react-native-tcp-socket';

export default {
  createConnection: (options, onConnect) => TcpSocket.createConnection(options, onConnect),
  // Android connects on two threads. iOS connects asynchronously, but truncates the timeout to seconds.
  probeLimits: Platform.select({
    android: { timeoutMs: 300, concurrency: 2 },
    ios: { timeoutMs: 1000, concurrency: 16 },
  }),
};
