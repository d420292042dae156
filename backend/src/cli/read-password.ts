import { createInterface } from 'node:readline';
import { OperatorError } from '../common/operator-error';

/** Never an argument, which other users and the shell's history would see. */
export async function readPassword(): Promise<string> {
  const terminal = Boolean(process.stdin.isTTY);
  if (terminal) process.stderr.write('Password: ');
  // With no output stream, a terminal shows nothing of what is typed.
  const lines = createInterface({ input: process.stdin, terminal });
  const line = await lines[Symbol.asyncIterator]().next();
  lines.close();
  if (terminal) process.stderr.write('\n');
  if (line.done || !line.value)
    throw new OperatorError('No password was given on standard input');
  return line.value;
}
