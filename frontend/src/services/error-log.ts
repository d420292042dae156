import { type ErrorReport, onErrorReport, reported } from './error-reporter';
import { onUnhandledRejection } from './unhandled-rejections';

function log({ during, expected, message, stack = '' }: ErrorReport): void {
  if (expected) console.debug(`${during}: ${message}`);
  else console.error(`${during}: ${message}\n${stack}`);
}

/** Sends every report to the console, unhandled rejections among them. */
export function logErrors(): () => void {
  onUnhandledRejection(reported('Unhandled rejection', { expected: false }));
  return onErrorReport(log);
}
