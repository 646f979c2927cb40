import { beforeEach, expect, test, vi } from "vitest";
import { expo, linkedModules } from "@/dev/libraries/expo";
import { localNetwork } from "@/dev/libraries/local-modules";

vi.mock("expo", () => expo);

let isBound;
const openSocket = async () => ({ wasBound: isBound });
const routeSockets = async (sockets) => (await import("./route-over-wifi")).routeOverWifi(sockets);

beforeEach(() => {
  vi.resetModules();
  isBound = false;
  linkedModules.set("LocalNetwork", localNetwork);
  vi.spyOn(localNetwork, "bindProcessToWifi").mockImplementation(() => (isBound = true));
  vi.spyOn(localNetwork, "unbindProcess").mockImplementation(() => (isBound = false));
});

test.each(["connectTcp", "openUdp"])("%s binds the process only while it opens", async (method) => {
  const sockets = await routeSockets({ [method]: openSocket });
  expect(await sockets[method]()).toEqual({ wasBound: true });
  expect(isBound).toBe(false);
});

test("a refused connection unbinds the process", async () => {
  const sockets = await routeSockets({
    connectTcp: () => Promise.reject(new Error("ECONNREFUSED")),
  });
  await expect(sockets.connectTcp()).rejects.toThrow("ECONNREFUSED");
  expect(isBound).toBe(false);
});

test("the process stays bound until the last of two sockets is open", async () => {
  const sockets = await routeSockets({ openUdp: openSocket });
  const lastSocket = await sockets.openOnLocalNetwork(() => sockets.openUdp().then(openSocket));
  expect(lastSocket).toEqual({ wasBound: true });
});

test("sockets open on a platform without the module", async () => {
  linkedModules.clear();
  const sockets = await routeSockets({ openUdp: openSocket });
  expect(await sockets.openUdp()).toEqual({ wasBound: false });
});
