import { ignoreError } from '@/lib/ignore-error';

export type Enqueue = <Result>(operation: () => Promise<Result>) => Promise<Result>;

/** Returns a function that starts each operation after the previous one has settled. */
export function createOperationQueue(): Enqueue {
  let lastOperation: Promise<unknown> = Promise.resolve();

  return (operation) => {
    const result = lastOperation.then(operation);
    lastOperation = result.catch(ignoreError);
    return result;
  };
}
