import { useGetSetupChecklistQuery } from "@api";
import { useCurrentHostel } from "@hooks/useAccount";
import { isStepPending } from "./setupSteps";

export function useSetupChecklist() {
  const query = useGetSetupChecklistQuery({ id: useCurrentHostel().id });
  const nextStep = query.currentData?.steps.find(isStepPending);
  return { query, nextStep };
}
