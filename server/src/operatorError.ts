/** A failure that the operator can fix. Its message is one line that names the cause and the fix. */
export class OperatorError extends Error {}
