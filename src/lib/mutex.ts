export type Mutex = <Result>(operation: () => Promise<Result>) => Promise<Result>;

/** Returns a function that runs operations one at a time, in the order of the calls. */
export function createMutex(): Mutex {
  let lastOperation: Promise<unknown> = Promise.resolve();
  return (operation) => {
    // A rejection belongs to its own caller, and does not stop the next operation.
    const result = lastOperation.then(operation, operation);
    lastOperation = result;
    return result;
  };
}
