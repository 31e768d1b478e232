import { DEFAULT_PRINTER_PORT, listSubnetHosts } from '@prumo/domain/labels';
import AppError from '../../utils/AppError';
import openPrinterConnection from './openPrinterConnection';

async function isPortOpen(adapters, host) {
  const address = { host, port: DEFAULT_PRINTER_PORT };
  const connection = openPrinterConnection(adapters, address, adapters.tcpSocket.probeLimits.timeoutMs);
  const isConnected = await connection.waitForConnect();
  connection.destroySocket();
  return isConnected;
}

/**
 * Connects to the printing port of each host in the device's subnet, without sending anything, until `signal` aborts.
 * Calls `onProgress({hostCount, checkedCount, hosts})` after each, where `hosts` are those that accepted.
 */
export default async function findPrinters(adapters, { signal, onProgress }) {
  const network = await adapters.connectivity.getLocalNetwork();
  if (!network) throw new AppError('no_local_network', 'The device has no IPv4 address on Wi-Fi or Ethernet');

  const pendingHosts = listSubnetHosts(network);
  let progress = { hostCount: pendingHosts.length, checkedCount: 0, hosts: [] };
  onProgress(progress);

  async function probeHosts() {
    while (pendingHosts.length > 0 && !signal.aborted) {
      const host = pendingHosts.shift();
      const foundHosts = (await isPortOpen(adapters, host)) ? [host] : [];
      progress = { ...progress, checkedCount: progress.checkedCount + 1, hosts: [...progress.hosts, ...foundHosts] };
      if (!signal.aborted) onProgress(progress);
    }
  }
  await Promise.all(Array.from({ length: adapters.tcpSocket.probeLimits.concurrency }, probeHosts));
}
