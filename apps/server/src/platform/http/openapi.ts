import { refusalSchema, type Endpoint } from '@seller-console/domain';
import * as z from 'zod';

function jsonSchema(schema: z.ZodType, io: 'input' | 'output'): z.core.JSONSchema.BaseSchema {
  const { $schema, ...rest } = z.toJSONSchema(schema, { io, unrepresentable: 'any' });
  return rest;
}

function parameters(schema: z.ZodType | undefined, place: 'path' | 'query'): object[] {
  const { properties = {}, required = [] } = schema ? jsonSchema(schema, 'input') : {};
  return Object.entries(properties).map(([name, value]) => ({
    name,
    in: place,
    required: required.includes(name),
    schema: value,
  }));
}

function requestBody({ body, upload }: Endpoint): object | undefined {
  const schema = body && jsonSchema(body, 'input');
  if (!upload) return schema && { content: { 'application/json': { schema } } };
  const file = { type: 'array', maxItems: upload.maxFiles, items: { type: 'string', format: 'binary' } };
  const form = { type: 'object', required: ['file'], properties: { file, ...schema?.properties } };
  return { content: { 'multipart/form-data': { schema: form } } };
}

function operation(endpoint: Endpoint): object {
  const { access, method, response, produces = 'application/json' } = endpoint;
  const idempotencyKey = {
    name: 'Idempotency-Key',
    in: 'header',
    schema: { type: 'string', maxLength: 255 },
  };
  return {
    summary: endpoint.summary,
    description: access === 'owner' ? "For the seller's owner only." : undefined,
    tags: [endpoint.path.split('/')[1]],
    security:
      access === 'public' ? [] : [{ [access === 'marketplace' ? 'marketplaceKey' : 'accessToken']: [] }],
    parameters: [
      ...parameters(endpoint.params, 'path'),
      ...parameters(endpoint.query, 'query'),
      ...(method === 'POST' ? [idempotencyKey] : []),
    ],
    requestBody: requestBody(endpoint),
    responses: {
      200: {
        description: 'Done',
        content: { [produces]: { schema: response && jsonSchema(response, 'output') } },
      },
      '4XX': { $ref: '#/components/responses/Refusal' },
    },
  };
}

export function describeApi(endpoints: readonly Endpoint[]): Record<string, unknown> {
  const paths: Record<string, Record<string, object>> = {};
  for (const endpoint of endpoints) {
    const path = `/api${endpoint.path.replace(/:(\w+)/g, '{$1}')}`;
    paths[path] = { ...paths[path], [endpoint.method.toLowerCase()]: operation(endpoint) };
  }
  const bearer = { type: 'http', scheme: 'bearer' };
  const refusal = { 'application/json': { schema: jsonSchema(refusalSchema, 'output') } };
  return {
    openapi: '3.1.0',
    info: { title: 'Seller Console', version: '1' },
    paths,
    components: {
      securitySchemes: { accessToken: bearer, marketplaceKey: bearer },
      responses: { Refusal: { description: 'Refused; nothing was stored', content: refusal } },
    },
  };
}
