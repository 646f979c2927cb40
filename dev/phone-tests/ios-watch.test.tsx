import { beforeEach, expect, jest, test } from "@jest/globals";
import { waitFor } from "@testing-library/react-native";
import { DeviceEventEmitter, NativeModules } from "react-native";

const nativeModule = {
  updateApplicationContext: jest.fn(),
  getReachability: jest.fn(),
  sendMessage: jest.fn(async () => ({})),
  replyToMessageWithId: jest.fn(),
  addListener: jest.fn(),
  removeListeners: jest.fn(),
};
NativeModules.WatchConnectivity = nativeModule;
const { watchLink } = jest.requireActual("@/lib/system/watch-link.ios");

const STATE = { stateJson: "{}" };

function receiveMessage(message) {
  const onMessage = jest.fn();
  const unsubscribe = watchLink.subscribe(onMessage);
  DeviceEventEmitter.emit("WatchReceiveMessage", message);
  unsubscribe();
  return onMessage;
}

beforeEach(() => {
  jest.clearAllMocks();
  nativeModule.getReachability.mockResolvedValue(false);
});

test("a watch out of reach gets the state as its application context", () => {
  watchLink.sendState(STATE);
  expect(nativeModule.updateApplicationContext).toHaveBeenCalledWith(STATE);
});

test("a reachable watch gets the state as a message", async () => {
  nativeModule.getReachability.mockResolvedValue(true);
  watchLink.sendState(STATE);
  await waitFor(() => expect(nativeModule.sendMessage).toHaveBeenCalledWith(STATE));
});

test("a message that the watch refuses raises no warning", async () => {
  const warn = jest.spyOn(console, "warn");
  nativeModule.getReachability.mockResolvedValue(true);
  nativeModule.sendMessage.mockRejectedValueOnce(new Error("WCErrorCodeDeliveryFailed"));
  watchLink.sendState(STATE);
  await waitFor(() => expect(nativeModule.sendMessage).toHaveBeenCalled());
  expect(warn).not.toHaveBeenCalled();
});

test("a command is delivered and acknowledged", () => {
  const message = { id: "message-1", action: "next-item" };
  expect(receiveMessage(message)).toHaveBeenCalledWith(message);
  expect(nativeModule.replyToMessageWithId).toHaveBeenCalledWith("message-1", {});
});

test("a refresh request is answered with the latest state", () => {
  watchLink.sendState(STATE);
  receiveMessage({ refresh: true });
  expect(nativeModule.updateApplicationContext.mock.calls).toEqual([[STATE], [STATE]]);
});
