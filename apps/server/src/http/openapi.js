import swagger from '@fastify/swagger';
import {jsonSchemaTransform} from 'fastify-type-provider-zod';
import {z} from 'zod';
import {ANSWERS, FORMS, problem} from './shapes.js';

const successOf = (name, {saysNothing}) =>
  saysNothing
    ? {204: z.null().describe('Done')}
    : {200: ANSWERS[name] ?? z.unknown().describe('See docs/api.md')};

// Forms and answers are added only as the document is written. On the routes
// themselves, Fastify would check every upload and response against them.
const transform = ({schema, route, url, ...rest}) => {
  const name = `${route.method} ${url}`;
  const described = schema?.['x-access'] && {
    ...schema,
    ...(FORMS[name] && {body: FORMS[name], consumes: ['multipart/form-data']}),
    response: {...successOf(name, route.handler), default: problem},
  };
  return jsonSchemaTransform({...rest, url, schema: described ?? schema});
};

export const describeApi = (app) =>
  app.register(swagger, {
    transform,
    openapi: {
      openapi: '3.1.0',
      info: {title: 'Telehealth Guidance', version: '0.1.0'},
      components: {securitySchemes: {token: {type: 'http', scheme: 'bearer'}}},
    },
  });
