import "@expo/metro-runtime";
import { LoadSkiaWeb } from "@shopify/react-native-skia/lib/module/web";
import { registerRootComponent } from "expo";

async function startPreview(): Promise<void> {
  // Skia's modules read the CanvasKit global when they are evaluated, so the app is imported later.
  await LoadSkiaWeb({ locateFile: (fileName) => `/wasm/${fileName}` });
  const { createPreviewApp } = await import("./browser/createPreviewApp");
  registerRootComponent(await createPreviewApp());
}

void startPreview();
