import { Router } from "express";
import { createAuthentication } from "./authentication.js";
import { BODY_FORMATS } from "./bodyParsers.js";
import { assertResponseMatchesSchema, parseInput } from "./validation.js";
import { verifyWebhook } from "./webhookSignature.js";

async function parseRequest(context, operation, request) {
  const params =
    operation.params && parseInput(operation.params, request.params);
  const query = operation.query && parseInput(operation.query, request.query);
  const rawBody =
    operation.bodyFormat === "webhook"
      ? verifyWebhook(
          request,
          await operation.findWebhookSecret(context, params),
        )
      : request.body;

  return {
    params,
    query,
    body: operation.body && parseInput(operation.body, rawBody),
  };
}

function createOperationHandler(context, operation) {
  return async (request, response) => {
    const input = await parseRequest(context, operation, request);
    const result = await operation.handle(context, {
      caller: response.locals.caller,
      request,
      response,
      ...input,
    });

    if (operation.responseMediaType) {
      return;
    }
    if (!operation.response) {
      response.status(operation.status).end();
      return;
    }
    if (context.validatesResponses) {
      assertResponseMatchesSchema(operation, result);
    }
    response.status(operation.status).json(result);
  };
}

/** The session is checked before any request body is read. */
function listOperationMiddleware(context, operation) {
  const setOperationId = (request, response, next) => {
    response.locals.operationId = operation.operationId;
    next();
  };

  const middleware = [setOperationId];
  if (!operation.isPublic) {
    middleware.push(createAuthentication(context, operation));
  }
  if (operation.body) {
    middleware.push(BODY_FORMATS[operation.bodyFormat].createParser(operation));
  }
  return middleware;
}

/** Returns the first segment of `path`, such as "orders". */
const getResourceName = (path) => path.split("/", 2)[1];

/** Returns middleware that serves `operations`. Express tries routes one by one, so each resource has its own router. */
export function createOperationRouter(context, operations) {
  const routersByResourceName = new Map(
    operations.map(({ path }) => [getResourceName(path), Router()]),
  );
  for (const operation of operations) {
    const router = routersByResourceName.get(getResourceName(operation.path));
    router[operation.method](
      operation.path,
      listOperationMiddleware(context, operation),
      createOperationHandler(context, operation),
    );
  }

  return (request, response, next) => {
    const router = routersByResourceName.get(getResourceName(request.path));
    return router ? router(request, response, next) : next();
  };
}
