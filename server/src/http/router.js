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
      ...input,
      caller: response.locals.caller,
      request,
      response,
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

/** Returns a router that serves `operations`. The session is checked before any request body is read. */
export function createOperationRouter(context, operations) {
  const router = Router();
  const authenticate = createAuthentication(context);

  for (const operation of operations) {
    const setOperationId = (request, response, next) => {
      response.locals.operationId = operation.operationId;
      next();
    };

    const middleware = [setOperationId];
    if (!operation.isPublic) {
      middleware.push(authenticate);
    }
    if (operation.body) {
      middleware.push(
        BODY_FORMATS[operation.bodyFormat].createParser(operation),
      );
    }
    router[operation.method](
      operation.path,
      middleware,
      createOperationHandler(context, operation),
    );
  }
  return router;
}
