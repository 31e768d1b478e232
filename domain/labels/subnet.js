const MAX_ADDRESS_COUNT = 1024;
const ADDRESS_SPACE_SIZE = 2 ** 32;

const parseAddress = (text) => text.split('.').reduce((address, octet) => address * 256 + Number(octet), 0);
const formatAddress = (address) => [24, 16, 8, 0].map((shift) => (address >>> shift) & 0xff).join('.');

/**
 * Lists the other hosts in the IPv4 subnet of `ipAddress`, those that share its first three octets first.
 * A subnet of more than MAX_ADDRESS_COUNT addresses is narrowed to the block of that size that holds `ipAddress`.
 */
export function listSubnetHosts({ ipAddress, subnetMask }) {
  const ownAddress = parseAddress(ipAddress);
  const addressCount = Math.min(ADDRESS_SPACE_SIZE - parseAddress(subnetMask), MAX_ADDRESS_COUNT);
  const networkAddress = ownAddress - (ownAddress % addressCount);
  const getRank = (address) => Number(address >>> 8 !== ownAddress >>> 8);
  return Array.from({ length: addressCount - 2 }, (_value, index) => networkAddress + 1 + index)
    .filter((address) => address !== ownAddress)
    .sort((left, right) => getRank(left) - getRank(right) || left - right)
    .map(formatAddress);
}
