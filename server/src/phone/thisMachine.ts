import { execFileSync } from "node:child_process";
import { hostname, networkInterfaces } from "node:os";
import { domainToASCII } from "node:url";
import sortBy from "lodash/sortBy.js";

/** Adapters of containers, virtual machines and VPNs, which a phone cannot reach. */
const virtualAdapter =
  /^(br-|bridge|docker|lx[cd]|podman|cni|virbr|veth|vmnet|vboxnet|u?tun|tap|wg|zt|ppp)|tailscale|virtual|vmware|vpn/i;
const noHardware = "00:00:00:00:00:00";
const homeNetwork = /^(192\.168|10|172\.(1[6-9]|2\d|3[01]))\./;
const unassigned = /^169\.254\./;

/** This machine's IPv4 addresses, the likeliest to be on a phone's network first. */
export const networkAddresses = (adapters = networkInterfaces()) => {
  const candidates = Object.entries(adapters)
    .flatMap(([name, addresses = []]) =>
      addresses.map((address) => ({ ...address, name })),
    )
    .filter(({ family, internal }) => family === "IPv4" && !internal);
  return sortBy(
    candidates,
    ({ address }) => unassigned.test(address),
    ({ name, mac }) => virtualAdapter.test(name) || mac === noHardware,
    ({ address }) => !homeNetwork.test(address),
  ).map(({ address }) => address);
};

/** The name that this machine answers to by multicast DNS. */
export const localName = () => {
  // A Mac's host name may be one that the router gave it.
  const name =
    process.platform === "darwin"
      ? execFileSync("/usr/sbin/scutil", ["--get", "LocalHostName"]).toString()
      : hostname();
  return domainToASCII(`${name.trim().split(".")[0]}.local`);
};
