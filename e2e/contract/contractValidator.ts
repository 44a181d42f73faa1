import { readFileSync } from 'node:fs';
import path from 'node:path';

import Ajv from 'ajv';
import addFormats from 'ajv-formats';
import axios, { type AxiosResponse } from 'axios';
import { parse } from 'yaml';

import { findOperation, OPERATION_ROUTES } from '@/dev/server/operations';
import { ROOT_DIRECTORY } from '@/scripts/paths';
import type { ServerConnection } from '@/services/device/types';

interface ResponseDefinition {
  content?: Record<string, { schema: { $ref?: string } }>;
}

interface OpenApiDocument {
  paths: Record<
    string,
    Record<string, { operationId: string; security?: []; responses: Record<string, ResponseDefinition> }>
  >;
  components: { responses: { Error: ResponseDefinition } };
}

export const openApiDocument: OpenApiDocument = parse(
  readFileSync(path.join(ROOT_DIRECTORY, 'server/api/openapi.yaml'), 'utf8'),
  // OpenAPI 3.0 marks `minimum` as exclusive with a boolean, where JSON Schema expects the bound itself.
  (_key, value) => {
    const schema = value as { exclusiveMinimum?: unknown; minimum?: number } | null;
    return schema?.exclusiveMinimum === true ? { ...schema, exclusiveMinimum: schema.minimum } : value;
  },
);

const ajv = addFormats(new Ajv({ strict: false })).addSchema(openApiDocument, 'openapi');

function findViolation({ config, status, headers, data }: AxiosResponse): string | null {
  const operation = findOperation(config.method ?? 'get', new URL(axios.getUri(config)).pathname);
  if (!operation) return 'the route is not in the contract';
  const route = OPERATION_ROUTES[operation.operationId];
  const isRefusal = status >= 400 && status < 500;
  const definition = isRefusal
    ? openApiDocument.components.responses.Error
    : openApiDocument.paths[route.path]?.[route.method]?.responses[status];
  if (!definition) return `the status is unexpected, with the body ${String(data)}`;
  if (!definition.content) return data === '' ? null : 'the body must be empty';

  const [mediaType = ''] = String(headers['content-type']).split(';');
  const schema = definition.content[mediaType]?.schema;
  if (!schema) return `the content type ${mediaType} is unexpected`;
  return !schema.$ref || ajv.validate(`openapi${schema.$ref}`, JSON.parse(data)) ? null : ajv.errorsText();
}

/** Rejects every response that is a 5xx or that `server/api/openapi.yaml` does not describe. */
export function addContractValidation(server: ServerConnection): ServerConnection {
  return {
    ...server,
    async httpAdapter(config) {
      const response = await server.httpAdapter(config);
      const violation = findViolation(response);
      if (violation)
        throw new Error(`${config.method} ${config.url} answered ${response.status}: ${violation}`);
      return response;
    },
  };
}
