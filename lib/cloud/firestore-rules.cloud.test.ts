import { readFileSync } from "node:fs";
import { initializeTestEnvironment } from "@firebase/rules-unit-testing";
import { doc, setDoc } from "firebase/firestore";
import { afterAll, expect, test } from "vitest";
import { EMULATOR_SETTINGS } from "@/dev/firebase-emulators";

const environment = await initializeTestEnvironment({
  projectId: EMULATOR_SETTINGS.options.projectId,
  firestore: { rules: readFileSync("firestore.rules", "utf8") },
});

afterAll(() => environment.cleanup());

test.each(["roles/user-1", "entitlements/user-1"])(
  "a signed-in client cannot write %s",
  async (path) => {
    const firestore = environment.authenticatedContext("user-1").firestore();
    await expect(setDoc(doc(firestore, path), { role: "admin" })).rejects.toMatchObject({
      code: "permission-denied",
    });
  },
);
