import type { SceneFormat } from "./scenes";

interface BrandFacts {
  readonly label: string;
  readonly defaultPort: number;
  readonly scenes: SceneFormat;
}

// oxfmt-ignore
export const MIXER_BRANDS = {
  x32: { label: "Behringer X32 / Midas M32", defaultPort: 10023, scenes: { type: "numbered", min: 0, max: 99 } },
  xair: { label: "Behringer X Air / Midas MR", defaultPort: 10024, scenes: { type: "numbered", min: 1, max: 64 } },
  wing: { label: "Behringer Wing", defaultPort: 2223, scenes: { type: "numbered", min: 1, max: 1000 } },
  qu: { label: "Allen & Heath Qu", defaultPort: 51325, scenes: { type: "numbered", min: 1, max: 100 } },
  sq: { label: "Allen & Heath SQ", defaultPort: 51325, scenes: { type: "numbered", min: 1, max: 300 } },
  "yamaha-tf": { label: "Yamaha TF", defaultPort: 49280, scenes: { type: "banked", min: 0, max: 99 } },
  "yamaha-clql": { label: "Yamaha CL / QL", defaultPort: 49280, scenes: { type: "numbered", min: 0, max: 300 } },
  "yamaha-dm3": { label: "Yamaha DM3", defaultPort: 49280, scenes: { type: "banked", min: 0, max: 99 } },
  ui: { label: "Soundcraft Ui", defaultPort: 80, scenes: { type: "named", example: "Default/Saturday" } },
  studiolive: { label: "PreSonus StudioLive III", defaultPort: 53000, scenes: { type: "named", example: "01.Church.proj/01.Saturday.scn" } },
} as const satisfies Record<string, BrandFacts>;

export type MixerBrand = keyof typeof MIXER_BRANDS;

export const MIXER_BRAND_IDS = Object.keys(MIXER_BRANDS) as MixerBrand[];
