/** Settles as `promise` does, or resolves to `timeoutValue` after `timeoutMs`. */
export function withTimeout<Value, TimeoutValue>(
  promise: Promise<Value>,
  timeoutMs: number,
  timeoutValue: TimeoutValue,
): Promise<Value | TimeoutValue> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => resolve(timeoutValue), timeoutMs);
    promise.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}
