export interface StepTimer {
  /** The time of each step by its name, and their `total`. Repeated steps add up. */
  timingsMs: Record<string, number>;
  measureStep: <T>(name: string, runStep: () => T | Promise<T>) => Promise<T>;
}

export function createStepTimer(): StepTimer {
  const timingsMs: Record<string, number> = { total: 0 };
  async function measureStep<T>(name: string, runStep: () => T | Promise<T>): Promise<T> {
    const startMs = performance.now();
    const result = await runStep();
    const durationMs = performance.now() - startMs;
    timingsMs[name] = (timingsMs[name] ?? 0) + durationMs;
    timingsMs.total += durationMs;
    return result;
  }
  return { timingsMs, measureStep };
}
