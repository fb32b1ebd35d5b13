import AxeBuilder from "@axe-core/playwright";

const SERIOUS_IMPACTS = ["serious", "critical"];
// A phone has no tab key, and its modals have no name. The dropdown library's modal cannot be given one.
const BROWSER_ONLY_RULES = [
  "aria-hidden-focus",
  "scrollable-region-focusable",
  "aria-dialog-name",
];

const MIN_TARGET_SIZE = 44;
const TARGET_ROLES = ["button", "checkbox", "radio", "switch", "tab"];

export async function listSeriousViolations(page) {
  const { violations } = await new AxeBuilder({ page })
    .options({ resultTypes: ["violations"] })
    .disableRules(BROWSER_ONLY_RULES)
    .setLegacyMode()
    .analyze();
  return violations
    .filter(({ impact }) => SERIOUS_IMPACTS.includes(impact))
    .flatMap(({ id, nodes }) =>
      nodes.map(({ html }) => `${id}: ${html.slice(0, 200)}`),
    );
}

export async function listSmallTargets(page) {
  const targets = await page
    .locator(TARGET_ROLES.map((role) => `[role=${role}]:visible`).join())
    .evaluateAll((elements) =>
      elements.map((element) => ({
        name: element.ariaLabel ?? element.textContent,
        width: element.offsetWidth,
        height: element.offsetHeight,
      })),
    );
  return targets.filter(
    ({ width, height }) => Math.min(width, height) < MIN_TARGET_SIZE,
  );
}
