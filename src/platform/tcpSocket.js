import TcpSocket from 'react-native-tcp-socket';

export default { createConnection: (options, onConnect) => TcpSocket.createConnection(options, onConnect) };
