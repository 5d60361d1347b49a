interface SkiaObject {
  dispose(): void;
}

/** Registers `object` for disposal at the end of the scope, and returns it. */
export type Track = <T extends SkiaObject>(object: T) => T;

/** Runs the synchronous `callback`, then disposes every object it tracked, even if it throws. */
export function withDisposal<Result>(callback: (track: Track) => Result): Result {
  const objects: SkiaObject[] = [];
  try {
    return callback((object) => {
      objects.push(object);
      return object;
    });
  } finally {
    objects.reverse().forEach((object) => object.dispose());
  }
}
