import type { ReactNode } from "react";
import { useBandSession, useJoinedRoom } from "./band-store";
import { MemberList } from "./MemberList";
import { MembershipNotice } from "./MembershipNotice";

/** The room as a member sees it. */
export function MembershipDetails(): ReactNode {
  const membership = useBandSession((session) => session.membership);
  const members = useJoinedRoom((room) => room.topics.members);
  if (!membership) return null;
  return (
    <>
      <MembershipNotice />
      <MemberList members={members ?? [membership]} isRemote={membership.transport === "remote"} />
    </>
  );
}
