import { ApiOkResponse } from '@nestjs/swagger';

/** For a reply that is not JSON. A JSON one takes its schema from the method's return type. */
export const RepliesWith = (
  mediaTypes: string[],
  schema: object = { type: 'string', format: 'binary' },
) =>
  ApiOkResponse({
    content: Object.fromEntries(mediaTypes.map((type) => [type, { schema }])),
  });
