import { valibotResolver } from "@hookform/resolvers/valibot";
import { useLingui } from "@lingui/react/macro";
import { isJoinedStatus } from "@worship/core/band/member-machine";
import { MAX_NAME_LENGTH } from "@worship/core/band/messages";
import { parseRoomAddress, type Transport } from "@worship/core/band/room-address";
import { parseRoomCode } from "@worship/core/band/room-code";
import { MAX_WIDTHS } from "@worship/tokens";
import { Redirect } from "expo-router";
import { type ReactNode, useEffect, useState } from "react";
import { useForm } from "react-hook-form";
import * as v from "valibot";
import { Button } from "@/src/components/controls/Button";
import { SegmentedControl } from "@/src/components/controls/SegmentedControl";
import { SwitchRow } from "@/src/components/controls/SwitchRow";
import { FormTextField } from "@/src/components/forms/FormTextField";
import { AppBar } from "@/src/components/layout/AppBar";
import { Screen } from "@/src/components/layout/Screen";
import { ScrollContent } from "@/src/components/layout/ScrollContent";
import { Notice } from "@/src/components/states/Notice";
import { joinBand, leaveBand, useBandSession, useJoinedRoom } from "./band-store";
import { MembershipNotice } from "./MembershipNotice";
import { NearbyRooms } from "./NearbyRooms";
import { TRANSPORT_NAMES, useTransports } from "./use-transports";

/** The parameters of the link in a room's QR code. */
export type Invitation = Partial<Record<"code" | "address" | "transport", string>>;

function cancelUnfinishedJoin(): void {
  if (!isJoinedStatus(useJoinedRoom.getState().status)) leaveBand();
}

export function JoinBandScreen({ invitation }: { invitation: Invitation }): ReactNode {
  const { t } = useLingui();
  const transports = useTransports();
  const [transport, setTransport] = useState(
    transports.find((candidate) => candidate === invitation.transport) ?? transports[0]!,
  );
  const [isDisplay, setIsDisplay] = useState(false);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const { hosting, lastMemberName } = useBandSession();
  const status = useJoinedRoom((room) => (hasSubmitted && !room.problem ? room.status : null));
  const { control, handleSubmit, setValue, setError, setFocus } = useForm({
    defaultValues: {
      code: invitation.code ?? "",
      name: lastMemberName,
      address: invitation.address ?? "",
    },
    resolver: valibotResolver(
      v.object({
        code: v.pipe(
          v.string(),
          v.transform(parseRoomCode),
          v.string(t`Type the six letters and digits on the leader's screen.`),
        ),
        name: v.pipe(v.string(), v.trim()),
        address: v.pipe(
          v.string(),
          v.trim(),
          v.check(
            (address) => transport !== "wifi" || !address || parseRoomAddress(address) !== null,
            t`Write it like 192.168.43.1, or leave it empty.`,
          ),
        ),
      }),
    ),
  });
  const submitForm = handleSubmit((values) => {
    joinBand({ ...values, transport, role: isDisplay ? "display" : "musician" });
    setHasSubmitted(true);
  });

  /** Also cancels a join over the previous transport, whose notice no longer applies. */
  function selectTransport(selectedTransport: Transport): void {
    if (selectedTransport !== transport) setHasSubmitted(false);
    setTransport(selectedTransport);
  }

  useEffect(() => (hasSubmitted ? cancelUnfinishedJoin : undefined), [hasSubmitted]);
  useEffect(() => {
    if (status === "wrong-code")
      setError("code", { message: t`No room has this code. Check it with the leader.` });
  }, [status, setError, t]);

  if (status === "connected") return <Redirect href="/perform" />;
  return (
    <Screen>
      <AppBar title={t`Join a band`} />
      <ScrollContent maxWidth={MAX_WIDTHS.form}>
        {hosting && <Notice tone="warning" message={t`Joining ends the room that you host.`} />}
        {transports.length > 1 ? (
          <SegmentedControl
            label={t`Join over`}
            options={transports.map((value) => ({ value, label: t(TRANSPORT_NAMES[value]) }))}
            value={transport}
            onChange={selectTransport}
          />
        ) : (
          <Notice message={t`Wi-Fi and Bluetooth sync need the phone app.`} />
        )}
        <FormTextField
          control={control}
          name="code"
          label={t`Room code`}
          autoCapitalize="characters"
          autoCorrect={false}
          onSubmitEditing={() => void submitForm()}
        />
        <FormTextField
          control={control}
          name="name"
          label={t`Your name`}
          autoCapitalize="words"
          maxLength={MAX_NAME_LENGTH}
        />
        <SwitchRow
          icon="projector-screen-outline"
          title={t`Use as the audience display`}
          subtitle={t`Shows only the words, for a TV or projector`}
          value={isDisplay}
          onChange={setIsDisplay}
        />
        {hasSubmitted && <MembershipNotice />}
        <Button
          variant="filled"
          label={status === "connecting" ? t`Connecting` : t`Join`}
          onPress={() => void submitForm()}
        />
        {transport === "wifi" && (
          <>
            <NearbyRooms
              onPick={(address) => {
                setValue("address", address);
                setFocus("code");
              }}
            />
            <FormTextField
              control={control}
              name="address"
              label={t`Leader's address`}
              hint={t`Only needed if the leader is not found.`}
              keyboardType="numbers-and-punctuation"
              autoCapitalize="none"
              autoCorrect={false}
            />
          </>
        )}
      </ScrollContent>
    </Screen>
  );
}
