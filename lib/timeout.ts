/** Settles as `operation` does, or resolves to null after `timeoutMs`. It does not cancel `operation`. */
export function awaitWithTimeout<Result>(operation: Promise<Result>, timeoutMs: number): Promise<Result | null> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => resolve(null), timeoutMs);
    operation.finally(() => clearTimeout(timer)).then(resolve, reject);
  });
}
