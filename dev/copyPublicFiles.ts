// Copies the WebAssembly runtimes into public/, so that the preview requests nothing from a CDN.
import { cpSync } from "node:fs";
import path from "node:path";

const LITERT_DIRECTORY = path.join(require.resolve("@litertjs/core"), "../../wasm");

const sourcePaths = [
  require.resolve("canvaskit-wasm/bin/full/canvaskit.wasm"),
  path.join(LITERT_DIRECTORY, "litert_wasm_internal.js"),
  path.join(LITERT_DIRECTORY, "litert_wasm_internal.wasm"),
  path.join(LITERT_DIRECTORY, "litert_wasm_compat_internal.js"),
  path.join(LITERT_DIRECTORY, "litert_wasm_compat_internal.wasm"),
];

for (const sourcePath of sourcePaths) {
  cpSync(sourcePath, path.join(__dirname, "public/wasm", path.basename(sourcePath)));
}
