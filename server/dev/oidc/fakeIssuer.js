import express from "express";
import once from "lodash-es/once.js";
import { Events, OAuth2Issuer, OAuth2Service } from "oauth2-mock-server";

/** Returns oauth2-mock-server's endpoints for `url`. A token carries the claims that `claimsByCode` has for its code. */
export function createFakeIssuer({ url, claimsByCode }) {
  const issuer = new OAuth2Issuer();
  issuer.url = url;
  const service = new OAuth2Service(issuer);
  service.on(Events.BeforeTokenSigning, (token, request) =>
    Object.assign(token.payload, claimsByCode.get(request.body.code)),
  );

  // An RSA key is slow to generate, and most test servers never need one.
  const generateKey = once(() => issuer.keys.generate("RS256"));

  return express.Router().use(async (request, response, next) => {
    await generateKey();
    next();
  }, service.requestHandler);
}
