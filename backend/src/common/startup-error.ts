/** A fault that the operator can mend: printed as one message, with no stack. */
export class StartupError extends Error {}
