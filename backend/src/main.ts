import 'reflect-metadata';
import { program } from './cli/program';
import { OperatorError } from './common/operator-error';

program.parseAsync().catch((error) => {
  // A system call's message, such as a missing file's, already names the cause.
  console.error(
    error instanceof OperatorError || error.syscall
      ? `error: ${error.message}`
      : error,
  );
  process.exit(1);
});
