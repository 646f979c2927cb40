import { beforeEach, describe, expect, jest, test } from "@jest/globals";
import { i18n } from "@lingui/core";
import { I18nProvider } from "@lingui/react";
import { act, renderHookAsync } from "@testing-library/react-native";
import { PermissionsAndroid, Platform } from "react-native";
import { systemControls as controls } from "@/dev/libraries/local-modules";
import { lockScreenPitch } from "@/lib/system/lock-screen-pitch.android";
import { requestNotificationPermission } from "@/lib/system/notification-permission";
import { performanceNotification } from "@/lib/system/performance-notification.android";
import { goToNextItem, useRunningPerformance } from "@/src/features/performance";
import { usePerformanceNotification } from "@/src/features/system/use-performance-remotes";
import { useSystemSettings } from "@/src/features/system/use-system-settings";
import { useLockScreenTuner } from "@/src/features/tuner/use-lock-screen-tuner";

jest.mock("@/modules/system-controls", () => ({
  systemControlsModule: jest.requireActual("@/dev/libraries/local-modules").systemControls,
}));
jest.mock("@/src/features/performance", () => ({
  goToNextItem: jest.fn(),
  useRunningPerformance: jest.requireActual("zustand").create(() => null),
}));
jest.spyOn(PermissionsAndroid, "request").mockResolvedValue("granted");
jest.useFakeTimers();
i18n.loadAndActivate({ locale: "en", messages: {} });

beforeEach(() => {
  jest.clearAllMocks();
  for (const name of Object.keys(controls)) jest.spyOn(controls, name);
});

test.each([
  [32, []],
  [33, [["android.permission.POST_NOTIFICATIONS"]]],
])("API level %i prompts for %j", async (apiLevel, expectedCalls) => {
  jest.spyOn(Platform, "Version", "get").mockReturnValueOnce(apiLevel);
  await requestNotificationPermission(controls);
  expect(PermissionsAndroid.request.mock.calls).toEqual(expectedCalls);
});

describe("the tuner notification", () => {
  const READING = { targetNote: 69, cents: 7.4, isLocked: false };
  const onStop = jest.fn();
  const startTuner = () => renderHookAsync(() => useLockScreenTuner(true, onStop));

  test("shows the note and its offset", async () => {
    (await startTuner()).result.current(READING);
    expect(controls.updateTunerNotification.mock.lastCall[0]).toMatchObject({
      title: "A4",
      text: "+7 cents",
    });
  });

  test("is updated twice a second", async () => {
    const { result } = await startTuner();
    for (let readingIndex = 0; readingIndex < 10; readingIndex++) {
      result.current(READING);
      jest.advanceTimersByTime(100);
    }
    expect(controls.updateTunerNotification).toHaveBeenCalledTimes(2);
  });

  test("stops from its button", async () => {
    await startTuner();
    controls.emit("onTunerStop");
    expect(onStop).toHaveBeenCalledTimes(1);
  });

  test("stops after 15 minutes", async () => {
    const { result } = await startTuner();
    jest.advanceTimersByTime(15 * 60_000);
    result.current(null);
    expect(onStop).toHaveBeenCalledTimes(1);
  });

  test("ends its service with the tuner screen", async () => {
    await (await startTuner()).unmountAsync();
    expect(controls.stopTunerService).toHaveBeenCalledTimes(1);
  });

  test("rejects when Android forbids the service in the background", async () => {
    controls.startTunerService.mockRejectedValueOnce(new Error("Not allowed to start service"));
    await expect(lockScreenPitch.start({}, onStop)).rejects.toThrow("Not allowed");
  });

  test("starts no service when notifications are refused", async () => {
    controls.areNotificationsEnabled.mockReturnValueOnce(false);
    await startTuner();
    expect(controls.startTunerService).not.toHaveBeenCalled();
    expect(onStop).toHaveBeenCalledTimes(1);
  });
});

describe("the performance notification", () => {
  const wrapper = ({ children }) => <I18nProvider i18n={i18n}>{children}</I18nProvider>;

  async function startPerformance(showsPerformanceNotification = true) {
    useSystemSettings.setState({ showsPerformanceNotification });
    useRunningPerformance.setState({
      current: { id: "item-1", label: "Amazing Grace", key: "Bb", capoFret: 3, tempo: 84 },
      next: { id: "item-2", label: "Sermon", key: "", capoFret: 0, tempo: null },
    });
    await renderHookAsync(usePerformanceNotification, { wrapper });
  }

  test("shows the key, capo, tempo and next item", async () => {
    await startPerformance();
    expect(controls.showPerformanceNotification.mock.lastCall[0]).toMatchObject({
      title: "Amazing Grace",
      text: "Key Bb · capo 3 · 84 BPM\nNext: Sermon",
    });
  });

  test("moves to the next item from its button", async () => {
    await startPerformance();
    controls.emit("onCommand", {
      action: "next-item",
      itemId: "item-1",
      sentAtMs: Date.now(),
    });
    expect(goToNextItem).toHaveBeenCalledTimes(1);
  });

  test("is removed when the performance ends", async () => {
    await startPerformance();
    await act(async () => useRunningPerformance.setState(null, true));
    expect(controls.hidePerformanceNotification).toHaveBeenCalledTimes(1);
  });

  test("reports a refused permission", async () => {
    controls.areNotificationsEnabled.mockReturnValueOnce(false);
    expect(await performanceNotification.requestPermission()).toBe(false);
  });

  test("is not shown while its setting is off", async () => {
    await startPerformance(false);
    expect(controls.showPerformanceNotification).not.toHaveBeenCalled();
  });
});
