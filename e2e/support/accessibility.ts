import AxeBuilder from "@axe-core/playwright";
import type { Locator, Page } from "@playwright/test";

const MIN_TARGET_SIZE = 44;
const CONTROL_ROLES = ["button", "checkbox", "link", "radio", "slider", "switch", "tab"];
const CONTROL_SELECTOR = ["input", "textarea", ...CONTROL_ROLES.map((role) => `[role=${role}]`)];

async function findAxeViolations(page: Page): Promise<string[]> {
  // Legacy mode skips the second page that axe opens for cross-origin frames. The app has none.
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ["violations"] })
    .analyze();
  return violations
    .filter(({ impact }) => impact === "serious" || impact === "critical")
    .map(({ id, nodes }) => `${id} in ${nodes.length} elements, first ${nodes[0].html}`);
}

/** Chords in a chart and links in a sentence take the size of their text (WCAG 2.5.5, "Inline"). */
function findSmallTargets(page: Page): Promise<string[]> {
  return page
    .locator(CONTROL_SELECTOR.join())
    .filter({ visible: true, hasNot: page.getByTestId("chord") })
    .evaluateAll(
      (controls: HTMLElement[], minSize) =>
        controls
          .filter(
            (control) => control.isConnected && getComputedStyle(control).display !== "inline",
          )
          .filter((control) => Math.min(control.offsetWidth, control.offsetHeight) < minSize)
          .map(
            ({ ariaLabel, textContent, offsetWidth, offsetHeight }) =>
              `target "${ariaLabel ?? textContent}" is ${offsetWidth} by ${offsetHeight}`,
          ),
      MIN_TARGET_SIZE,
    );
}

/** Finds text and controls that cross a side of the viewport outside a horizontal scroll view. */
function findHorizontalOverflow(page: Page): Promise<string[]> {
  return page
    .locator([...CONTROL_SELECTOR, "[dir=auto]"].join())
    .filter({ visible: true })
    .evaluateAll((elements) =>
      elements
        .filter((element) => {
          const { left, right } = element.getBoundingClientRect();
          if (left > -1 && right < innerWidth + 1) return false;
          for (let parent = element.parentElement; parent; parent = parent.parentElement)
            if (getComputedStyle(parent).overflowX === "auto") return false;
          return true;
        })
        .map(
          ({ ariaLabel, textContent }) => `"${ariaLabel ?? textContent}" overflows the viewport`,
        ),
    );
}

/** Describes each serious axe violation, small touch target and overflow on the current screen. */
export async function findAccessibilityProblems(page: Page): Promise<string[]> {
  return [
    ...(await findAxeViolations(page)),
    ...(await findSmallTargets(page)),
    ...(await findHorizontalOverflow(page)),
  ];
}

/** Names the controls beneath `target`, and the scroll views that could move a control there. */
export function findOverlappedElements(target: Locator): Promise<string[]> {
  return target.evaluate((targetElement, controlSelector) => {
    const { left, top, width, height } = targetElement.getBoundingClientRect();
    const samplePoints = [
      [0.5, 0.5],
      [0.05, 0.5],
      [0.95, 0.5],
      [0.5, 0.05],
      [0.5, 0.95],
    ] as const;
    const elementsBeneath = samplePoints.flatMap(([x, y]) => {
      const stack = document.elementsFromPoint(left + x * width, top + y * height);
      return stack.slice(stack.indexOf(targetElement) + 1);
    });
    return [...new Set(elementsBeneath)]
      .filter(
        (element) =>
          element.matches(controlSelector) ||
          /auto|scroll/.test(getComputedStyle(element).overflow),
      )
      .map(({ ariaLabel, textContent }) => ariaLabel ?? textContent);
  }, CONTROL_SELECTOR.join());
}
