import { afterEach, beforeEach, expect, test, vi } from "vitest";
import { showToast, suspendToast } from "./toast";

const screen = vi.hoisted(() => ({ toastText: null }));

vi.mock("react-native", () => ({ AccessibilityInfo: { announceForAccessibility: vi.fn() } }));
vi.mock("react-native-toast-message", () => ({
  default: {
    show: ({ text1 }) => (screen.toastText = text1),
    hide: () => (screen.toastText = null),
  },
}));

let resumeToast;

beforeEach(() => {
  vi.useFakeTimers();
  showToast("Deleted 2 songs", { label: "Undo", onPress: vi.fn() });
  resumeToast = suspendToast();
});

afterEach(() => vi.useRealTimers());

test("a suspended toast is hidden", () => {
  expect(screen.toastText).toBeNull();
});

test("a suspended toast returns when it is resumed", () => {
  resumeToast();
  expect(screen.toastText).toBe("Deleted 2 songs");
});

test("a toast that expired while suspended does not return", () => {
  vi.advanceTimersByTime(10_000);
  resumeToast();
  expect(screen.toastText).toBeNull();
});

test("resuming keeps a newer toast", () => {
  showToast("Tags changed");
  resumeToast();
  expect(screen.toastText).toBe("Tags changed");
});
