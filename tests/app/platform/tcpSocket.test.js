import nativeModules from './nativeModules';
import { DeviceEventEmitter } from 'react-native';
import tcpSocket from '../../../src/platform/tcpSocket';

const { connect, write } = nativeModules.tcpSockets;

function openConnection(onConnect) {
  const socket = tcpSocket.createConnection({ host: '127.0.0.1', port: 9100, connectTimeout: 5000 }, onConnect);
  const [socketId] = connect.mock.lastCall;
  DeviceEventEmitter.emit('connect', { id: socketId, connection: {} });
  return { socket, socketId };
}

test('createConnection passes the address and connectTimeout to the native socket', () => {
  const { socketId } = openConnection();

  expect(connect).toHaveBeenCalledWith(socketId, '127.0.0.1', 9100, expect.objectContaining({ connectTimeout: 5000 }));
});

test('createConnection calls onConnect when the native socket connects', () => {
  const onConnect = jest.fn();

  openConnection(onConnect);

  expect(onConnect).toHaveBeenCalledTimes(1);
});

test('a Uint8Array with CP850 bytes reaches the native socket unchanged', () => {
  const { socket } = openConnection();

  socket.write(Uint8Array.of(0x1b, 0x40, 0xc6), undefined, jest.fn());

  expect(Buffer.from(write.mock.lastCall[1], 'base64').toString('hex')).toBe('1b40c6');
});
