// Regenerates content/study from Debian's SWORD modules. See content/study/README.md.
import { execFileSync } from "node:child_process";
import { cpSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { writeWork } from "../content/study/public-domain-works";
import { parseHenry } from "./parse-henry";
import { parseNave } from "./parse-nave";

const MAX_EXPORT_BYTES = 32 * 1024 * 1024;

function exportModule(moduleName: string, swordDirectory: string): string {
  return execFileSync("mod2imp", [moduleName], {
    env: { ...process.env, SWORD_PATH: swordDirectory },
    encoding: "utf8",
    maxBuffer: MAX_EXPORT_BYTES,
  });
}

function convertModules(inputDirectory: string): void {
  const temporaryDirectory = mkdtempSync(path.join(tmpdir(), "sword-"));
  try {
    cpSync(inputDirectory, temporaryDirectory, { recursive: true });
    // The package declares the zCom4 driver, but its index has zCom's record size.
    const configPath = path.join(temporaryDirectory, "mods.d/mhcc.conf");
    writeFileSync(
      configPath,
      readFileSync(configPath, "utf8").replace("ModDrv=zCom4", "ModDrv=zCom"),
    );
    writeWork("henry", parseHenry(exportModule("MHCC", temporaryDirectory)));
    writeWork("nave", parseNave(exportModule("Nave", temporaryDirectory)));
  } finally {
    rmSync(temporaryDirectory, { recursive: true });
  }
}

convertModules(process.argv[2] ?? "/usr/share/sword");
