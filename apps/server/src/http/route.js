// A route's options: its access rule, a line for the OpenAPI document, and zod
// schemas for `params`, `querystring` and `body`.
export const allow = (access, summary, schemas) => ({
  config: {access},
  schema: {summary, ...schemas},
});

// For a handler that has nothing to say.
export const noContent = (handler) =>
  Object.assign(
    async (request, reply) => {
      await handler(request);
      return reply.code(204).send();
    },
    {saysNothing: true},
  );

// For a service function that takes (context, actor, the id in the path, the body).
export const onId =
  (context) =>
  (action) =>
  ({actor, params, body}) =>
    action(context, actor, params.id, body);
