import type { MixerBrand } from "../mixer/brands";
import type { DriverOptions, MixerDriver } from "../mixer/driver";
import { createQuDriver } from "./qu";
import { createSqDriver } from "./sq";
import { createStudioLiveDriver } from "./studiolive";
import { createUiDriver } from "./ui";
import { createWingDriver } from "./wing";
import { createX32Driver } from "./x32";
import { createXAirDriver } from "./xair";
import { createYamahaDriver } from "./yamaha";

const DRIVER_FACTORIES: Record<MixerBrand, (options: DriverOptions) => MixerDriver> = {
  x32: createX32Driver,
  xair: createXAirDriver,
  wing: createWingDriver,
  qu: createQuDriver,
  sq: createSqDriver,
  "yamaha-tf": () => createYamahaDriver("tf"),
  "yamaha-clql": () => createYamahaDriver("clql"),
  "yamaha-dm3": () => createYamahaDriver("dm3"),
  ui: createUiDriver,
  studiolive: createStudioLiveDriver,
};

export function createDriver(
  brand: MixerBrand,
  { midiChannel = 1, faderLaw = "linear" }: Partial<DriverOptions> = {},
): MixerDriver {
  return DRIVER_FACTORIES[brand]({ midiChannel, faderLaw });
}
