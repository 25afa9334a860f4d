/** Long work that yields between short steps, so that a phone can draw a frame in between. */
export type Steps<Result> = Generator<undefined, Result>;

export function runSteps<Result>(steps: Generator<unknown, Result>): Result {
  let step = steps.next();
  while (!step.done) step = steps.next();
  return step.value;
}
