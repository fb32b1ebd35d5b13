const DIALOG_HTML = `
  <form method="dialog" style="display: grid; gap: 16px; font: 15px Roboto-Regular">
    <strong>Local sign-in provider</strong>
    <label style="display: grid; gap: 4px">
      Provider account <input name="email" type="email" required style="padding: 12px">
    </label>
    <label><input name="isVerified" type="checkbox" checked> Email is verified</label>
    <button value="authorize" style="padding: 12px">Authorize</button>
    <button value="cancel" formnovalidate style="padding: 12px">Cancel</button>
  </form>
`;

/** Stands in for the provider's page. Resolves with id token claims, or with null on cancel. */
async function promptForClaims() {
  const dialog = document.createElement("dialog");
  dialog.style.cssText = "width: 260px; border: 0; border-radius: 16px";
  dialog.innerHTML = DIALOG_HTML;
  document.body.append(dialog);
  dialog.showModal();
  await new Promise((resolve) => dialog.addEventListener("close", resolve));
  dialog.remove();
  if (dialog.returnValue !== "authorize") {
    return null;
  }

  const { email, isVerified } = dialog.querySelector("form").elements;
  return {
    email: email.value,
    email_verified: isVerified.checked,
    hd: email.value.split("@")[1],
  };
}

export const platformSignIn = {
  platform: "ios",

  /** server/dev/fakeOidcProvider.js follows the redirects that a phone's browser would. */
  async requestAuthorization(authorizationRequest) {
    const claims = await promptForClaims();
    if (!claims) {
      return null;
    }

    const response = await fetch(
      new URL("/preview-authorization", authorizationRequest.tokenEndpoint),
      {
        method: "POST",
        body: JSON.stringify({ authorizationRequest, claims }),
      },
    );
    return response.json();
  },
};
