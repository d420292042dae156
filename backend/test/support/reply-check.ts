import Ajv from 'ajv/dist/2020';
import addFormats from 'ajv-formats';
import { Test } from 'supertest';

/** Every reply that any client of this test file gets, from now on. */
export function recordReplies() {
  const replies = [];
  const { end } = Test.prototype;
  Test.prototype.end = function (callback) {
    this.on('response', (reply) => replies.push(reply));
    return end.call(this, callback);
  };
  return replies;
}

/** The document lets objects gain fields. Here, one that it does not declare is a fault. */
const closed = (schema) =>
  JSON.parse(JSON.stringify(schema), (_, value) =>
    value?.type === 'object' && value.properties
      ? { additionalProperties: false, ...value }
      : value,
  );

/** Gives what is wrong with a value, by one of the document's schemas. */
export function faultFinder({ components }) {
  const ajv = addFormats(new Ajv({ keywords: ['components', 'example'] }));
  const compiled = new Map();
  return (schema, value) => {
    if (!compiled.has(schema))
      compiled.set(schema, ajv.compile(closed({ ...schema, components })));
    const validate = compiled.get(schema);
    return validate(value)
      ? []
      : validate.errors.map(
          ({ instancePath, message, params }) =>
            `${instancePath} ${message} ${JSON.stringify(params)}`,
        );
  };
}

export const routeOf = (routes, { request }) =>
  routes.find(
    ({ method, path }) =>
      method === request.method.toLowerCase() &&
      new RegExp(`^${path.replace(/\{\w+\}/g, '[^/]+')}$`).test(
        new URL(request.url).pathname,
      ),
  );
