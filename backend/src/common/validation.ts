import { type ValidationError, ValidationPipe } from '@nestjs/common';
import { ApiError } from './api-error';

/** One sentence per field at fault, each starting with the field's path. */
export function describeFaults(
  errors: ValidationError[],
  parent = '',
): string[] {
  return errors.flatMap(({ property, constraints, children = [] }) => {
    const [message] = Object.values(constraints ?? {});
    return message
      ? [parent + message]
      : describeFaults(children, `${parent}${property}.`);
  });
}

export const validationPipe = new ValidationPipe({
  transform: true,
  whitelist: true,
  stopAtFirstError: true,
  exceptionFactory: (errors) =>
    new ApiError('invalid', describeFaults(errors).slice(0, 10).join('; ')),
});
