import { toFailure } from './failure';

/** Only words leave the reporter: a failed call's error also holds its token and its body. */
export interface ErrorReport {
  /** What the app was doing. */
  during: string;
  /** Offline, cancelled or refused, as opposed to a fault that someone should mend. */
  expected: boolean;
  message: string;
  stack?: string;
}

const SECRETS = [
  /((?:bearer|password|token|deviceKey)["']?[ :=]).*/gi,
  // A signed link's query.
  /([?&]\w+=)[^\s&:)"']+/g,
  // A JSON Web Token.
  /\b(eyJ)[\w.-]+/g,
];
const redact = (text: string) =>
  SECRETS.reduce((left, secret) => left.replace(secret, '$1[hidden]'), text);

const listeners = new Set<(report: ErrorReport) => void>();
const told = new WeakSet<object>();

/** Where reports go: the console, or a vendor's service for whoever wants one. */
export function onErrorReport(
  listener: (report: ErrorReport) => void,
): () => void {
  listeners.add(listener);
  return () => void listeners.delete(listener);
}

/** Every error that is not thrown on ends here. One that passes several handlers is told once. */
export function reportError(
  error: unknown,
  during: string,
  { expected = toFailure(error).code !== 'internal' } = {},
): undefined {
  const thrown = Object(error) as Partial<Error>;
  if (told.has(thrown)) return;
  told.add(thrown);
  const message = redact(String(thrown.message ?? error));
  const stack = thrown.stack && redact(String(thrown.stack));
  for (const listener of listeners)
    listener({ during, expected, message, stack });
}

/** For `.catch`. Say `expected` where a device may well refuse. */
export const reported =
  (during: string, options?: { expected: boolean }) =>
  (error: unknown): undefined =>
    reportError(error, during, options);

/** Waits for them all, and reports those that fail. */
export const settleAll = (work: Promise<unknown>[], during: string) =>
  Promise.all(work.map((each) => each.catch(reported(during))));
