import type { MessageDescriptor } from "@lingui/core";
import { msg } from "@lingui/core/macro";
import type { TunerInstrument, TuningId } from "@worship/core/audio/tunings";

export const TUNER_INSTRUMENT_NAMES: Record<TunerInstrument, MessageDescriptor> = {
  guitar: msg`Guitar`,
  twelveString: msg`12-string guitar`,
  bass: msg`Bass`,
  fiveStringBass: msg`Five-string bass`,
  ukulele: msg`Ukulele`,
  mandolin: msg`Mandolin`,
  banjo: msg`Banjo`,
  violin: msg`Violin`,
  chromatic: msg`Any instrument`,
};

export const TUNING_NAMES: Record<TuningId, MessageDescriptor> = {
  standard: msg({ message: "Standard", context: "tuning" }),
  halfStepDown: msg`Half step down`,
  wholeStepDown: msg`Whole step down`,
  dropD: msg`Drop D`,
  dadgad: msg`DADGAD tuning`,
  openG: msg({ message: "Open G", context: "tuning" }),
  openD: msg({ message: "Open D", context: "tuning" }),
  highC: msg`High C`,
  lowG: msg`Low G`,
  baritone: msg`Baritone`,
  doubleC: msg`Double C`,
  cross: msg`Cross tuning`,
};
