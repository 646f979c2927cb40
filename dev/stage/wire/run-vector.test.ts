import { describe, expect, it } from "vitest";
import { runVector } from "./run-vector";

// The bytes come from the protocol documents and open-source clients that docs/stage-devices.md lists.
// oxfmt-ignore
const VECTORS = [
  {id: "x32-identify", device: "x32", direction: "send", operation: {op: "identify"}, hex: "2f696e666f000000"},
  {id: "x32-info", device: "x32", direction: "receive", meaning: [{event: "identity", name: "osc-server", model: "X32", firmware: "2.10"}], hex: "2f696e666f0000002c7373737300000056322e30350000006f73632d736572766572000058333200322e313000000000"},
  {id: "x32-fader-unity", device: "x32", direction: "send", operation: {op: "setFader", channel: 1, db: 0}, hex: "2f63682f30312f6d69782f6661646572000000002c6600003f400000"},
  {id: "x32-mute", device: "x32", direction: "send", operation: {op: "setMute", channel: 5, muted: true}, hex: "2f63682f30352f6d69782f6f6e0000002c69000000000000"},
  {id: "x32-pan", device: "x32", direction: "send", operation: {op: "setPan", channel: 2, pan: 50}, hex: "2f63682f30322f6d69782f70616e00002c6600003f400000"},
  {id: "x32-eq-frequency", device: "x32", direction: "send", operation: {op: "setEqFrequency", channel: 3, band: 2, hz: 2000}, hex: "2f63682f30332f65712f322f660000002c6600003f2aaaab"},
  {id: "x32-comp-ratio", device: "x32", direction: "send", operation: {op: "setCompRatio", channel: 1, ratio: 4}, hex: "2f63682f30312f64796e2f726174696f000000002c69000000000006"},
  {id: "x32-rta-request", device: "x32", direction: "send", operation: {op: "subscribeRta"}, hex: "2f6d6574657273002c7300002f6d65746572732f31350000"},
  {id: "x32-rta-frame", device: "x32", direction: "receive", meaning: [{event: "rta", binCount: 100, dbByBin: {"0": -128, "1": -64, "2": -31.75, "3": -0.004, "60": -12}, otherBinsDb: -90, hzByBin: {"60": 1250, "90": 10000}}], hex: "2f6d65746572732f313500002c620000000000cc32000000008000c040e0ffff00a600a600a600a600a600a600a600a600a600a600a600a600a600a600a600a600a600a600a600a600a600a600a600a600a600a600a600a600a600a600a600a600a600a600a600a600a600a600a600a600a600a600a600a600a600a600a600a600a600a600a600a600a600a600a600a600f400a600a600a600a600a600a600a600a600a600a600a600a600a600a600a600a600a600a600a600a600a600a600a600a600a600a600a600a600a600a600a600a600a600a600a600a600a600a600a6"},
  {id: "xair-main-fader", device: "xair", direction: "send", operation: {op: "setMainFader", db: -10}, hex: "2f6c722f6d69782f66616465720000002c6600003f000000"},
  {id: "xair-fx-send", device: "xair", direction: "send", operation: {op: "setFxSend", channel: 4, fx: 1, db: -20}, hex: "2f63682f30342f6d69782f30372f6c6576656c002c6600003ec00000"},
  {id: "xair-meters", device: "xair", direction: "receive", meaning: [{event: "meters", dbByChannel: {"1": -18, "16": -42.5}, otherChannelsDb: -128}], hex: "2f6d65746572732f310000002c620000000000542800000000ee0080008000800080008000800080008000800080008000800080008080d5008000800080008000800080008000800080008000800080008000800080008000800080008000800080008000800080"},
  {id: "wing-info", device: "wing", direction: "receive", meaning: [{event: "identity", name: "PGM", model: "ngc-full", firmware: "1.07.2-40-g1b1b292b:develop"}], hex: "2f3f00002c73000057494e472c3139322e3136382e312e37312c50474d2c6e67632d66756c6c2c4e4f5f53455249414c2c312e30372e322d34302d6731623162323932623a646576656c6f7000000000"},
  {id: "wing-fader", device: "wing", direction: "send", operation: {op: "setFader", channel: 2, db: -3}, hex: "2f63682f322f6664720000002c660000c0400000"},
  {id: "wing-fader-off", device: "wing", direction: "receive", meaning: [{event: "fader", channel: 1, db: "-inf"}], hex: "2f63682f312f6664720000002c736666000000002d6f6f0000000000c3100000"},
  {id: "wing-mute", device: "wing", direction: "send", operation: {op: "setMute", channel: 12, muted: true}, hex: "2f63682f31322f6d757465002c69000000000001"},
  {id: "wing-meter-port", device: "wing", direction: "send", operation: {op: "setMeterPort", udpPort: 14135}, hex: "dfd3d33737"},
  {id: "qu-identify", device: "qu", direction: "send", operation: {op: "identify"}, hex: "f000001a501101007f1000f7"},
  {id: "qu-fader-unity", device: "qu", direction: "send", operation: {op: "setFader", midiChannel: 1, channel: 1, db: 0}, hex: "b06320b06217b00662b02607"},
  {id: "qu-mute", device: "qu", direction: "send", operation: {op: "setMute", midiChannel: 1, channel: 3, muted: true}, hex: "90227f802200"},
  {id: "qu-unmuted", device: "qu", direction: "receive", meaning: [{event: "mute", midiChannel: 1, channel: 2, muted: false}], hex: "fe90213f902100"},
  {id: "sq-mute", device: "sq", direction: "send", operation: {op: "setMute", midiChannel: 1, channel: 1, muted: true}, hex: "b06300b06200b00600b02601"},
  {id: "sq-fader-linear", device: "sq", direction: "send", operation: {op: "setFader", midiChannel: 1, faderLaw: "linear", channel: 1, db: 0}, hex: "b06340b06200b00676b0265c"},
  {id: "sq-bus-send-audio", device: "sq", direction: "send", operation: {op: "setBusSend", midiChannel: 4, faderLaw: "audio", channel: 40, bus: 5, db: -12}, hex: "b36344b3621cb3063bb32600"},
  {id: "sq-get-fader", device: "sq", direction: "send", operation: {op: "getFader", midiChannel: 1, channel: 1}, hex: "b06340b06200b0607f"},
  {id: "sq-scene", device: "sq", direction: "send", operation: {op: "recallScene", midiChannel: 1, scene: 156}, hex: "b00001c01b"},
  {id: "yamaha-fader", device: "yamaha", direction: "send", operation: {op: "setFader", model: "TF", channel: 1, db: 10}, text: "set MIXER:Current/InCh/Fader/Level 0 0 1000\n"},
  {id: "yamaha-mute", device: "yamaha", direction: "send", operation: {op: "setMute", model: "TF", channel: 4, muted: true}, text: "set MIXER:Current/InCh/Fader/On 3 0 0\n"},
  {id: "yamaha-scene-tf", device: "yamaha", direction: "send", operation: {op: "recallScene", model: "TF", bank: "A", scene: 5}, text: "ssrecall_ex scene_a 5\n"},
  {id: "yamaha-two-lines", device: "yamaha", direction: "receive", meaning: [{event: "fader", channel: 4, db: -5}, {event: "name", channel: 1, name: "Kick In"}], text: "NOTIFY set MIXER:Current/InCh/Fader/Level 3 0 -500 \"-5.00\"\nOK get MIXER:Current/InCh/Label/Name 0 0 \"Kick In\"\n"},
  {id: "yamaha-meters", device: "yamaha", direction: "receive", meaning: [{event: "meters", dbByChannel: {"1": 0, "2": -20, "3": -80}}], text: "NOTIFY mtr MIXER:Current/InCh/PostOn level 7e 6a 2e\n"},
  {id: "ui-keep-alive", device: "ui", direction: "send", operation: {op: "keepAlive"}, text: "3:::ALIVE"},
  {id: "ui-mute", device: "ui", direction: "send", operation: {op: "setMute", channel: 3, muted: true}, text: "3:::SETD^i.2.mute^1"},
  {id: "ui-three-lines", device: "ui", direction: "receive", meaning: [{event: "fader", channel: 1, db: 0}, {event: "name", channel: 1, name: "CONF L"}, {event: "eqFrequency", channel: 1, band: 2, hz: 1000}], text: "3:::SETD^i.0.mix^0.7647058824\nSETS^i.0.name^CONF L\nSETD^i.0.eq.b2.freq^0.5584347738"},
  {id: "ui-meters", device: "ui", direction: "receive", meaning: [{event: "meters", tap: "postFader", dbByChannel: {"1": -30, "2": -80}}], text: "3:::VU2^AgAAAAAAAAC0tJYAAPcAAAAAAPc="},
  {id: "studiolive-keep-alive", device: "studiolive", direction: "send", operation: {op: "keepAlive"}, hex: "5543000106004b4168006500"},
  {id: "studiolive-mute", device: "studiolive", direction: "send", operation: {op: "setMute", channel: 1, muted: true}, hex: "554300011a005056680065006c696e652f6368312f6d7574650000000000803f"},
  {id: "studiolive-meter-port", device: "studiolive", direction: "send", operation: {op: "setMeterPort", udpPort: 52704}, hex: "554300010800554d00006500e0cd"},
  {id: "studiolive-name", device: "studiolive", direction: "receive", meaning: [{event: "name", channel: 2, name: "Pastor"}], hex: "5543000121005053650068006c696e652f6368322f757365726e616d65000000506173746f7200"},
  {id: "visca-sony-reset", device: "visca-sony", direction: "send", operation: {op: "resetSequence", sequence: 0}, hex: "020000010000000001"},
  {id: "visca-sony-preset-recall", device: "visca-sony", direction: "send", operation: {op: "recallPreset", sequence: 1, wirePreset: 2}, hex: "01000007000000018101043f0202ff"},
  {id: "visca-sony-ack", device: "visca-sony", direction: "receive", meaning: [{event: "ack", sequence: 1, socket: 1}], hex: "01110003000000019041ff"},
  {id: "visca-raw-left", device: "visca-raw", direction: "send", operation: {op: "panTilt", move: "left", panSpeed: 12, tiltSpeed: 10}, hex: "810106010c0a0103ff"},
  {id: "visca-raw-stop", device: "visca-raw", direction: "send", operation: {op: "panTilt", move: "stop", panSpeed: 12, tiltSpeed: 10}, hex: "810106010c0a0303ff"},
  {id: "visca-raw-zoom-in", device: "visca-raw", direction: "send", operation: {op: "zoom", move: "in", speed: 3}, hex: "8101040723ff"},
  {id: "visca-raw-three-replies", device: "visca-raw", direction: "receive", meaning: [{event: "ack", socket: 1}, {event: "completion", socket: 1}, {event: "error", socket: 0, code: 3}], hex: "9041ff9051ff906003ff"},
  {id: "yamaha-modx-live-set", device: "yamaha-modx", direction: "send", operation: {op: "recallSound", midiChannel: 1, page: 5, slot: 11}, hex: "b0003eb02004c00a"},
  {id: "korg-kronos-set-list", device: "korg-kronos", direction: "send", operation: {op: "recallSound", midiChannel: 1, setList: 15, slot: 40}, hex: "b00000b0200fc028"},
  {id: "roland-rd88-scene", device: "roland-rd88", direction: "send", operation: {op: "recallSound", midiChannel: 1, scene: 130}, hex: "b00055b02001c001"},
];

/** Replaces each number with a matcher that allows 0.05 either way. */
function allowRounding(expected) {
  if (typeof expected === "number") return expect.closeTo(expected, 1);
  if (typeof expected !== "object") return expected;
  if (Array.isArray(expected)) return expected.map(allowRounding);
  return Object.fromEntries(
    Object.entries(expected).map(([key, value]) => [key, allowRounding(value)]),
  );
}

function sendOperation(device, operation) {
  return runVector({ id: "case", device, direction: "send", operation });
}

describe("runVector", () => {
  it.each(VECTORS.filter(({ direction }) => direction === "send"))(
    "sends $id",
    async ({ hex, text, ...vector }) => {
      expect(await runVector(vector)).toEqual({ id: vector.id, hex, text });
    },
  );

  it.each(VECTORS.filter(({ direction }) => direction === "receive"))(
    "receives $id",
    async ({ meaning, ...vector }) => {
      expect(await runVector(vector)).toMatchObject({ meaning: allowRounding(meaning) });
    },
  );

  // oxfmt-ignore
  it.each([
    ["qu", { op: "setPan", channel: 2, pan: 0 }, { hex: "b06321b06216b00625b02607" }],
    ["qu", { op: "setFxSend", midiChannel: 2, channel: 1, fx: 2, db: -20 }, { hex: "b16320b16220b1062fb12611" }],
    ["qu", { op: "recallScene", scene: 100 }, { hex: "b00000b02000c063" }],
    ["qu", { op: "getName", channel: 1 }, { hex: "f000001a50110100000120f7" }],
    ["sq", { op: "setPan", channel: 1, pan: 0 }, { hex: "b06350b06200b0063fb0267f" }],
    ["sq", { op: "setMainMute", muted: true }, { hex: "b06300b06244b00600b02601" }],
    ["sq", { op: "setDcaFader", dca: 2, db: "-inf" }, { hex: "b0634fb06221b00600b02600" }],
    ["wing", { op: "setMeterPort", udpPort: 0xdf01 }, { hex: "dfd3d3dfde01" }],
    ["yamaha", { op: "setBusFader", model: "QL", bus: 3, db: "-inf" }, { text: "set MIXER:Current/Mix/Fader/Level 2 0 -32768\n" }],
    ["yamaha", { op: "setBusSend", channel: 2, bus: 3, db: -6.5 }, { text: "set MIXER:Current/InCh/ToMix/Level 1 2 -650\n" }],
    ["yamaha", { op: "recallScene", model: "CL5", scene: 5 }, { text: "ssrecall_ex MIXER:Lib/Scene 5\n" }],
    ["ui", { op: "setCompRatio", channel: 1, ratio: 4 }, { text: "3:::SETD^i.0.dyn.ratio^0.25" }],
    ["ui", { op: "setRtaSource", channel: 3 }, { text: "3:::SETS^var.rta^i.2" }],
    ["yamaha-cp88", { op: "recallSound", midiChannel: 3, page: 20, slot: 8 }, { hex: "b2003fb22013c207" }],
    ["roland-fantom", { op: "recallSound", bank: "B", scene: 1 }, { hex: "b00055b02001c000" }],
    ["visca-sony", { op: "identify", sequence: 2 }, { hex: "011000050000000281090002ff" }],
  ])("encodes for %s %j", async (device, operation, expected) => {
    expect(await sendOperation(device, operation)).toMatchObject(expected);
  });

  it.each([
    ["xair", { op: "setEqQ", channel: 1, band: 1, q: 2 }],
    ["qu", { op: "setEqGain", channel: 1, band: 1, db: 3 }],
    ["yamaha-dm3", { op: "setEqGain", bus: 1, band: 1, db: 3 }],
    ["studiolive", { op: "setEqQ", channel: 1, band: 1, q: 2 }],
  ])("refuses the unconfirmed scale of %s %j", async (device, operation) => {
    expect((await sendOperation(device, operation)).error).toContain("unsupported");
  });
});
