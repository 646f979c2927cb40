export {
  leaveBand,
  publishToBand,
  setTransportHosted,
  useBandSession,
  useHostStatus,
  useJoinedRoom,
} from "./band-store";
export { ConnectionBadge } from "./ConnectionBadge";
export { HostControls } from "./HostControls";
export { MembershipDetails } from "./MembershipDetails";
export { MembershipNotice } from "./MembershipNotice";
export { useBandConnections } from "./use-band-connections";
export { useHostAddress, useTransports } from "./use-transports";
