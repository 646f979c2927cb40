import {
  createRawReplyParser,
  decodeSonyReplies,
  encodePanTilt,
  encodePreset,
  encodeSonyRequest,
  encodeZoom,
  HOME_COMMAND,
  type PanTiltMove,
  SEQUENCE_RESET,
  VERSION_INQUIRY,
  type ZoomMove,
} from "@worship/core/stage/camera/visca";
import { createDriver } from "@worship/core/stage/drivers/create-driver";
import {
  KEYBOARD_MODEL_IDS,
  type KeyboardModel,
  selectProgram,
} from "@worship/core/stage/keyboard/keyboard-models";
import { encodeProgramSelection } from "@worship/core/stage/keyboard/program-selection";
import { MIXER_BRAND_IDS, type MixerBrand } from "@worship/core/stage/mixer/brands";
import { describeMixerEvent } from "./mixer-meanings";
import { encodeMixerOperation } from "./mixer-operations";
import {
  createUnknownOperationError,
  formatPackets,
  getReceivedBytes,
  toCamelCase,
  type WireFields,
  type WireVector,
} from "./wire-vector";

const MIXER_ALIASES: Readonly<Record<string, MixerBrand>> = { m32: "x32", mr: "xair" };

function findMixerBrand(vector: WireVector): MixerBrand | undefined {
  const { device, operation } = vector;
  if (device !== "yamaha")
    return MIXER_ALIASES[device] ?? MIXER_BRAND_IDS.find((brand) => brand === device);
  const model = String(operation?.model ?? vector.model ?? "TF");
  if (/^(CL|QL)/i.test(model)) return "yamaha-clql";
  return /^DM/i.test(model) ? "yamaha-dm3" : "yamaha-tf";
}

/** Returns the MIDI channel of a capture's first channel message or Qu SysEx, from 1. */
function findMidiChannel(bytes: Uint8Array): number {
  const offset = bytes.findIndex((byte) => byte >= 0x80 && byte <= 0xf0);
  return ((bytes[bytes[offset] === 0xf0 ? offset + 8 : offset] ?? 0) & 0x0f) + 1;
}

async function runMixerVector(brand: MixerBrand, vector: WireVector): Promise<WireFields> {
  const operation = vector.operation ?? {};
  const faderLaw = (operation.faderLaw ?? vector.faderLaw) === "audio" ? "audio" : "linear";
  if (vector.direction === "send") {
    const driver = createDriver(brand, {
      midiChannel: Number(operation.midiChannel ?? 1),
      faderLaw,
    });
    const packets = encodeMixerOperation(brand, driver, operation);
    if (!packets) throw createUnknownOperationError(vector);
    return formatPackets(packets, brand === "ui" || brand.startsWith("yamaha") ? "text" : "hex");
  }
  const bytes = getReceivedBytes(vector);
  const midiChannel = brand === "qu" || brand === "sq" ? findMidiChannel(bytes) : undefined;
  // A Yamaha capture names no model, so it is read as the family that understands most of it.
  const brands =
    vector.device === "yamaha" ? MIXER_BRAND_IDS.filter((id) => id.startsWith("yamaha")) : [brand];
  const decoders = await Promise.all(
    brands.map(async (candidate) =>
      createDriver(candidate, { midiChannel, faderLaw }).createDecoder(),
    ),
  );
  const [events = []] = decoders
    .map((decodePacket) => decodePacket(bytes))
    .sort((left, right) => right.length - left.length);
  const context = { midiChannel, faderLaw: brand === "sq" ? faderLaw : undefined };
  return { meaning: events.map((event) => ({ ...describeMixerEvent(event), ...context })) };
}

function encodeCameraOperation(vector: WireVector): Uint8Array {
  const {
    op,
    move,
    panSpeed = 1,
    tiltSpeed = 1,
    speed,
    wirePreset,
    preset,
  } = vector.operation ?? {};
  const presetByte = Number(
    wirePreset ?? Number(preset) - (vector.device === "visca-sony" ? 1 : 0),
  );
  switch (op) {
    case "resetSequence":
      return SEQUENCE_RESET;
    case "identify":
      return VERSION_INQUIRY;
    case "home":
      return HOME_COMMAND;
    case "panTilt":
      if (move === "home") return HOME_COMMAND;
      return encodePanTilt(
        toCamelCase(String(move)) as PanTiltMove,
        Number(panSpeed),
        Number(tiltSpeed),
      );
    case "zoom":
      return encodeZoom(move as ZoomMove, speed === undefined ? undefined : Number(speed));
    case "storePreset":
      return encodePreset("store", presetByte);
    case "recallPreset":
      return encodePreset("recall", presetByte);
    default:
      throw createUnknownOperationError(vector);
  }
}

function runCameraVector(vector: WireVector): WireFields {
  const isSony = vector.device === "visca-sony";
  if (vector.direction === "send") {
    const payload = encodeCameraOperation(vector);
    return formatPackets([
      isSony ? encodeSonyRequest(Number(vector.operation?.sequence ?? 0), payload) : payload,
    ]);
  }
  const decodeReplies = isSony ? decodeSonyReplies : createRawReplyParser();
  return {
    meaning: decodeReplies(getReceivedBytes(vector)).map(({ type, ...fields }) => ({
      event: type,
      ...fields,
    })),
  };
}

function findKeyboardModel({ device, operation = {} }: WireVector): KeyboardModel {
  if ("msb" in operation || "bankMsb" in operation) return "generic";
  if ("live" in operation) return "nord-stage4-live";
  if (device === "korg-nautilus") return "korg-kronos";
  const removeHyphens = (text: string): string => text.replaceAll("-", "");
  return (
    KEYBOARD_MODEL_IDS.findLast((model) =>
      removeHyphens(device).startsWith(removeHyphens(model)),
    ) ?? "generic"
  );
}

function runKeyboardVector(vector: WireVector): WireFields {
  const {
    op,
    midiChannel = 1,
    bank,
    msb,
    lsb,
    pc,
    live,
    number,
    ...fields
  } = vector.operation ?? {};
  if (op !== "recallSound") throw createUnknownOperationError(vector);
  const selection = selectProgram(findKeyboardModel(vector), {
    bank: typeof bank === "string" ? parseInt(bank, 36) - 9 : Number(bank),
    bankMsb: Number(msb),
    bankLsb: Number(lsb),
    program: Number(pc),
    slot: Number(live),
    scene: Number(number),
    ...fields,
  });
  return formatPackets(encodeProgramSelection(Number(midiChannel), selection));
}

/** Runs `vector` through the app's own drivers. Its expected result is never read. */
export async function runVector(vector: WireVector): Promise<WireFields> {
  const { id, device } = vector;
  try {
    const brand = findMixerBrand(vector);
    if (brand) return { id, ...(await runMixerVector(brand, vector)) };
    return {
      id,
      ...(device.startsWith("visca") ? runCameraVector(vector) : runKeyboardVector(vector)),
    };
  } catch (error) {
    return { id, error: error instanceof Error ? error.message : String(error) };
  }
}
