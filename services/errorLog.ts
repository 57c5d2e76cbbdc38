/** Returns a rejection handler that logs the failure of an operation that the app can continue without. */
export function logFailure(operation: string): (error: unknown) => null {
  return (error) => {
    console.warn(`${operation} failed`, error);
    return null;
  };
}
