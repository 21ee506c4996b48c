import {Problem, invalidInput} from '@telehealth/rules/problems';

// Fastify passes a validator's error on to the error handler.
export const validateWithZod =
  ({schema}) =>
  (input) => {
    const {data, error} = schema.safeParse(input ?? {});
    return error ? {error: invalidInput(error.issues)} : {value: data};
  };

const asProblem = (error) => {
  if (error instanceof Problem) {
    return error;
  }
  if (error.statusCode >= 400 && error.statusCode < 500) {
    return new Problem(
      {404: 'not_found', 413: 'request_too_large', 415: 'json_expected'}[
        error.statusCode
      ] ?? 'unreadable_request',
    );
  }
  return new Problem('unexpected');
};

export const answerError = (error, request, reply) => {
  const problem = asProblem(error);
  if (problem.code === 'unexpected') {
    request.log.error(
      {err: error, route: request.routeOptions.url},
      'A request failed',
    );
  }
  return reply
    .code(problem.status)
    .type('application/json')
    .send(problem.toJSON());
};
