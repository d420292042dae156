import 'reflect-metadata';
import { program } from './cli/program';
import { OperatorError } from './common/operator-error';

program
  .parseAsync()
  .catch((error: NodeJS.ErrnoException & { severity?: string }) => {
    // A system call's message, or a database's refusal to connect, already names the cause.
    console.error(
      error instanceof OperatorError ||
        error.syscall ||
        error.severity === 'FATAL'
        ? `error: ${error.message}`
        : error,
    );
    process.exit(1);
  });
