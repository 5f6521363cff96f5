import { BlockList, isIPv6 } from 'node:net';

const familyOf = (address: string) => (isIPv6(address) ? 'ipv6' : 'ipv4');

function within(subnets: Record<string, number>) {
  const list = new BlockList();
  for (const [start, bits] of Object.entries(subnets)) list.addSubnet(start, bits, familyOf(start));
  return (address: string) => list.check(address, familyOf(address));
}

const LOOPBACK = { '127.0.0.0': 8, '::1': 128 };
const isLoopbackAddress = within(LOOPBACK);

/** Whether an IP address is this machine's or on a private network, as an operator's own proxy is. */
export const isPrivateAddress = within({
  ...LOOPBACK,
  '10.0.0.0': 8,
  '172.16.0.0': 12,
  '192.168.0.0': 16,
  'fc00::': 7,
});

/** Whether what is sent to this URL stays on the machine. */
export const isLoopback = ({ hostname }: URL) =>
  hostname === 'localhost' || isLoopbackAddress(hostname.replace(/^\[|\]$/g, ''));
