import { BLOCK_SHIFT, type InkMap } from "./ink-map";

/** Adjacent ink pixels of one image row. `endX` is exclusive. */
interface PixelRun {
  readonly y: number;
  readonly startX: number;
  readonly endX: number;
}

/** Connected ink: a Latin letter, a Devanagari word, a mark or a drawing. */
export interface Component {
  readonly runs: readonly PixelRun[];
  readonly holeCount: number;
}

function findRowRuns({ width, pixels, thresholds }: InkMap, y: number): PixelRun[] {
  const row = pixels.subarray(y * width);
  const thresholdRow = thresholds.pixels.subarray((y >> BLOCK_SHIFT) * thresholds.width);
  const runs: PixelRun[] = [];
  for (let x = 0; x < width; x++) {
    const startX = x;
    while (x < width && row[x]! >= thresholdRow[x >> BLOCK_SHIFT]!) x++;
    if (x > startX) runs.push({ y, startX, endX: x });
  }
  return runs;
}

function findRoot(parents: number[], runIndex: number): number {
  let index = runIndex;
  while (parents[index] !== index) {
    parents[index] = parents[parents[index]!]!;
    index = parents[index]!;
  }
  return index;
}

/** Labels eight-connected ink with a union-find over pixel runs. */
export function findComponents(ink: InkMap): Component[] {
  const runs: PixelRun[] = [];
  const parents: number[] = [];
  const cycleCounts: number[] = [];
  let previousRowStart = 0;
  for (let y = 0; y < ink.height; y++) {
    const rowStart = runs.length;
    let firstAbove = previousRowStart;
    for (const run of findRowRuns(ink, y)) {
      const runIndex = runs.push(run) - 1;
      parents.push(runIndex);
      cycleCounts.push(0);
      while (firstAbove < rowStart && runs[firstAbove]!.endX < run.startX) firstAbove++;
      for (let above = firstAbove; above < rowStart && runs[above]!.startX <= run.endX; above++) {
        const aboveRoot = findRoot(parents, above);
        const root = findRoot(parents, runIndex);
        // A run that touches one component twice encloses a hole.
        if (aboveRoot === root) cycleCounts[runIndex]!++;
        else parents[root] = aboveRoot;
      }
    }
    previousRowStart = rowStart;
  }

  const componentsByRoot = new Map<number, { runs: PixelRun[]; holeCount: number }>();
  runs.forEach((run, index) => {
    const root = findRoot(parents, index);
    const component = componentsByRoot.get(root) ?? { runs: [], holeCount: 0 };
    component.runs.push(run);
    component.holeCount += cycleCounts[index]!;
    componentsByRoot.set(root, component);
  });
  return [...componentsByRoot.values()];
}
