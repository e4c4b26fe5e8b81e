export type Turns = <T>(job: () => Promise<T>) => Promise<T>;

/** Returns a function that runs the jobs given to it in order, each after the last has ended. */
export function oneAtATime(): Turns {
  let last: Promise<unknown> = Promise.resolve();
  return (job) => {
    const turn = last.then(job, job);
    last = turn;
    return turn;
  };
}
