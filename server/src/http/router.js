import { Router } from "express";
import groupBy from "lodash-es/groupBy.js";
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

/** Returns the first segment of `path`, such as "/orders". */
const getMountPath = ({ path }) => path.split("/", 2).join("/");

/** Returns a router that serves `operations`. Express tries routes one by one, so each resource has a nested router. */
export function createOperationRouter(context, operations) {
  const router = Router();
  const operationsByMountPath = groupBy(operations, getMountPath);

  for (const mountPath of Object.keys(operationsByMountPath)) {
    const resourceRouter = Router();
    for (const operation of operationsByMountPath[mountPath]) {
      resourceRouter[operation.method](
        operation.path.slice(mountPath.length) || "/",
        listOperationMiddleware(context, operation),
        createOperationHandler(context, operation),
      );
    }
    router.use(mountPath, resourceRouter);
  }
  return router;
}
