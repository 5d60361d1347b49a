import { z } from "zod";

const STALL_POLL_INTERVAL_MS = 50;

const scenarioSchema = z.object({
  /** The page in front of the camera. "none" is an empty desk. */
  camera: z.enum(["sample", "hello", "twelve", "blank", "none"]).default("sample"),
  /** Keeps the page moving, so that it is found and never captured automatically. */
  isCameraShaking: z.boolean(),
  permission: z.enum(["granted", "denied", "undetermined"]).default("granted"),
  /** Services whose calls fail. */
  failures: z
    .array(z.enum(["model", "appIcon", "share", "storage", "database", "camera", "speech"]))
    .default(() => []),
  /** Calls that wait for as long as they are listed. */
  stalls: z.array(z.enum(["model", "capture", "permission"])).default(() => []),
  fontScale: z.coerce.number().positive().default(1),
  isScreenReaderEnabled: z.boolean(),
});

/** How the stand-ins behave. They read it at each call, so a test may change it at any time. */
export type Scenario = z.infer<typeof scenarioSchema>;

export type CameraScene = Scenario["camera"];

/** Parses a URL query such as "?camera=hello&fail=share,storage". */
export function parseScenario(query: string): Scenario {
  const parameters = Object.fromEntries<string | undefined>(new URLSearchParams(query));
  return scenarioSchema.parse({
    camera: parameters.camera,
    isCameraShaking: parameters.shake === "1",
    permission: parameters.permission,
    failures: parameters.fail?.split(",").filter(Boolean),
    stalls: parameters.stall?.split(",").filter(Boolean),
    fontScale: parameters.fontScale,
    isScreenReaderEnabled: parameters.screenReader === "1",
  });
}

export function throwIfFailing(scenario: Scenario, failure: Scenario["failures"][number]): void {
  if (scenario.failures.includes(failure)) {
    throw new Error(`scenario.failures includes "${failure}"`);
  }
}

export async function waitWhileStalled(
  scenario: Scenario,
  stall: Scenario["stalls"][number],
): Promise<void> {
  while (scenario.stalls.includes(stall)) {
    await new Promise((resolve) => setTimeout(resolve, STALL_POLL_INTERVAL_MS));
  }
}
