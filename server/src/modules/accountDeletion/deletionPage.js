import { Eta } from "eta";
import { ApiError, RateLimitError } from "../../http/errors.js";
import { parseInput } from "../../http/validation.js";
import { DEFAULT_LOCALE, getTranslator, LOCALES } from "../../i18n.js";
import {
  SignInCodeRequest,
  SignInCodeVerification,
} from "../auth/auth.schemas.js";
import {
  deleteAccountWithCode,
  sendDeletionCode,
} from "./accountDeletion.service.js";

const templates = new Eta({ views: import.meta.dirname, cache: true });

function getLocale(request) {
  return request.acceptsLanguages(LOCALES) || DEFAULT_LOCALE;
}

/** `state` holds `step` ("email", "code" or "done") and optionally `email`, `errorCode` and `errorDetails`. */
function renderPage({ config }, locale, state) {
  const translate = getTranslator(locale);
  return templates.render("deletionPage", {
    ...state,
    locale,
    privacyUrl: config.privacyUrl,
    t: (key, values) =>
      translate(`accountDeletion.${key}`, { replace: values }),
  });
}

/** Returns the next step. */
async function processStep(context, { form, locale, ipAddress }) {
  if (form.code === undefined) {
    const { email } = parseInput(SignInCodeRequest, form);
    await sendDeletionCode(context, { email, locale, ipAddress });
    return "code";
  }

  const { email, code } = parseInput(SignInCodeVerification, {
    email: form.email,
    code: form.code.replace(/\s/g, ""),
  });
  await deleteAccountWithCode(context, { email, code });
  return "done";
}

/** A mistyped code can be corrected. After any other error the user starts again. */
function getErrorState({ code, fields, details }) {
  if (code === "VALIDATION_FAILED") {
    return fields.email
      ? { step: "email", errorCode: "EMAIL_INVALID" }
      : { step: "code", errorCode: "CODE_INVALID" };
  }
  return {
    step: code === "CODE_INCORRECT" ? "code" : "email",
    errorCode: code,
    errorDetails: details,
  };
}

export function showDeletionPage(context, { request, response }) {
  response.send(
    renderPage(context, getLocale(request), { step: "email", email: "" }),
  );
}

export async function submitDeletionForm(
  context,
  { body: form, request, response },
) {
  const locale = getLocale(request);
  const sendPage = (state) =>
    response.send(renderPage(context, locale, { ...state, email: form.email }));

  try {
    sendPage({
      step: await processStep(context, { form, locale, ipAddress: request.ip }),
    });
  } catch (error) {
    if (!(error instanceof ApiError)) {
      throw error;
    }
    if (error instanceof RateLimitError) {
      response.set("Retry-After", String(error.details.retryAfterSeconds));
    }
    response.status(error.status);
    sendPage(getErrorState(error));
  }
}
