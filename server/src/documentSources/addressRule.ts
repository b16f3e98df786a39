import ipaddr from 'ipaddr.js';

type Address = ipaddr.IPv4 | ipaddr.IPv6;

/** All that is given out for public use. Some of the rest spells IPv4 addresses in other ways. */
const GLOBAL_IPV6 = '2000::/3';

function isWithin(address: Address, addressOrSubnet: string): boolean {
  if (!addressOrSubnet.includes('/')) {
    return ipaddr.process(addressOrSubnet).toString() === address.toString();
  }
  const [network, bits] = ipaddr.parseCIDR(addressOrSubnet);
  return network.kind() === address.kind() && address.match(network, bits);
}

function isPublic(address: Address): boolean {
  return (
    address.range() === 'unicast' && (address.kind() === 'ipv4' || isWithin(address, GLOBAL_IPV6))
  );
}

/** HTTPS to a public address is allowed. Anything else needs the operator to have listed it. */
export function mayConnect(protocol: string, ip: string, listed: string[]): boolean {
  const address = ipaddr.process(ip);
  return (
    (protocol === 'https:' && isPublic(address)) || listed.some(each => isWithin(address, each))
  );
}
