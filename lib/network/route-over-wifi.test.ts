import { beforeEach, expect, test, vi } from "vitest";
import { routeOverWifi } from "./route-over-wifi";

const native = vi.hoisted(() => ({ localNetworkModule: null }));
vi.mock("@/modules/local-network", () => native);

let isBound;
const openSocket = async () => ({ wasBound: isBound });

beforeEach(() => {
  isBound = false;
  native.localNetworkModule = {
    bindProcessToWifi: () => (isBound = true),
    unbindProcess: () => (isBound = false),
  };
});

test.each(["connectTcp", "openUdp"])("%s binds the process only while it opens", async (method) => {
  expect(await routeOverWifi({ [method]: openSocket })[method]()).toEqual({ wasBound: true });
  expect(isBound).toBe(false);
});

test("a refused connection unbinds the process", async () => {
  const sockets = routeOverWifi({ connectTcp: () => Promise.reject(new Error("ECONNREFUSED")) });
  await expect(sockets.connectTcp()).rejects.toThrow("ECONNREFUSED");
  expect(isBound).toBe(false);
});

test("the process stays bound until the last of two sockets is open", async () => {
  const sockets = routeOverWifi({ openUdp: openSocket });
  const lastSocket = await sockets.openOnLocalNetwork(() => sockets.openUdp().then(openSocket));
  expect(lastSocket).toEqual({ wasBound: true });
});

test("sockets open on a platform without the module", async () => {
  native.localNetworkModule = null;
  expect(await routeOverWifi({ openUdp: openSocket }).openUdp()).toEqual({ wasBound: false });
});
