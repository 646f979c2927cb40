/** A phone opens its own sockets. */
export { deviceSockets as devSockets } from "@/lib/network/device-sockets";
