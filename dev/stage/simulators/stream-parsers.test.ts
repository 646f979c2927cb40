import { concatBytes } from "@worship/core/stage/bytes";
import { createRawReplyParser, decodeSonyReplies } from "@worship/core/stage/camera/visca";
import { createDriver } from "@worship/core/stage/drivers/create-driver";
import { MIXER_BRAND_IDS } from "@worship/core/stage/mixer/brands";
import fc from "fast-check";
import { describe, expect, it } from "vitest";
import { createDeskModel } from "./desk-model";
import { HANDLER_FACTORIES } from "./simulated-desk";

/** Returns what a one-channel desk sends as a client connects, reads it and receives meters. */
function capturePackets(brand) {
  const driver = createDriver(brand);
  const desk = createDeskModel(brand);
  const parameters = [...driver.parameters.byKey.values()];
  for (const { strip, address } of parameters)
    if (strip !== "channel/1") desk.wires.delete(address);
  const reads = parameters
    .filter(({ strip }) => strip === "channel/1")
    .flatMap((item) => driver.encodeRead?.(item) ?? []);
  const packets = [];
  const recordPacket = (bytes) => packets.push(bytes);
  const handler = HANDLER_FACTORIES[brand]({
    desk,
    send: recordPacket,
    sendDatagram: recordPacket,
  });
  [...driver.encodeIdentify(), ...(driver.encodeMeterSubscription?.() ?? []), ...reads].forEach(
    handler.receive,
  );
  handler.sendPeriodicData?.();
  return packets;
}

function splitBytes(bytes, offsets) {
  const bounds = [0, ...offsets.map((offset) => offset % (bytes.length + 1)), bytes.length].sort(
    (left, right) => left - right,
  );
  return bounds.slice(1).map((end, index) => bytes.subarray(bounds[index], end));
}

const offsetsArbitrary = fc.array(fc.nat(), { minLength: 10, maxLength: 60 });
const garbageArbitrary = fc.uint8Array({ maxLength: 300, size: "max" });

describe.each(MIXER_BRAND_IDS)("the %s decoder", (brand) => {
  const driver = createDriver(brand);
  const packets = capturePackets(brand);
  const stream = concatBytes(...packets);
  const decodeChunks = async (chunks) => chunks.flatMap(await driver.createDecoder());

  if (driver.transport === "tcp") {
    it("gives the same events for one byte at a time", async () => {
      const events = await decodeChunks([...stream].map((byte) => Uint8Array.of(byte)));
      expect(events.length).toBeGreaterThan(15);
      expect(events).toEqual(await decodeChunks([stream]));
    });

    it("gives the same events however a stream that ends in garbage is split", async () => {
      await fc.assert(
        fc.asyncProperty(offsetsArbitrary, garbageArbitrary, async (offsets, garbage) => {
          const bytes = concatBytes(stream, garbage);
          expect(await decodeChunks(splitBytes(bytes, offsets))).toEqual(
            await decodeChunks([bytes]),
          );
        }),
      );
    });
  }

  it("decodes again after garbage", async () => {
    const expected = (await decodeChunks(packets)).slice(-10);
    await fc.assert(
      fc.asyncProperty(garbageArbitrary, async (garbage) => {
        expect((await decodeChunks([garbage, ...packets])).slice(-10)).toEqual(expected);
      }),
    );
  });

  it("gives no NaN value for a corrupted or truncated packet", async () => {
    await fc.assert(
      fc.asyncProperty(
        fc.nat(),
        fc.nat(),
        fc.nat(255),
        fc.boolean(),
        async (packetIndex, offset, byte, isTruncated) => {
          const index = packetIndex % packets.length;
          const damaged = Uint8Array.from(packets[index]);
          damaged[offset % damaged.length] = byte;
          const input = isTruncated ? damaged.subarray(0, offset % damaged.length) : damaged;
          const events = [
            ...(await decodeChunks(packets.with(index, input))),
            ...(driver.meterChannel?.decode(input) ?? []),
          ];
          expect(events.map(({ value }) => value)).not.toContain(NaN);
        },
      ),
    );
  });
});

describe("the VISCA decoders", () => {
  const replies = Uint8Array.of(0xff, 0x90, 0x41, 0xff, 0x90, 0x38, 0xff, 0x90, 0x51, 0xff);

  it("find the replies after garbage, however the bytes are split", () => {
    fc.assert(
      fc.property(offsetsArbitrary, garbageArbitrary, (offsets, garbage) => {
        const decoded = splitBytes(concatBytes(garbage, replies), offsets).flatMap(
          createRawReplyParser(),
        );
        expect(decoded.slice(-2).map(({ type }) => type)).toEqual(["ack", "completion"]);
      }),
    );
  });

  it("ignore a garbage datagram", () => {
    fc.assert(fc.property(garbageArbitrary, (garbage) => decodeSonyReplies(garbage).length === 0));
  });
});
