/** A fault that the operator can mend: printed as one message, with no stack. */
export class OperatorError extends Error {}
