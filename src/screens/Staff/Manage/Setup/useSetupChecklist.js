import { useGetSetupChecklistQuery } from "@api";
import { useCurrentHostel } from "@hooks/useAccount";

export function useSetupChecklist() {
  const query = useGetSetupChecklistQuery({ id: useCurrentHostel().id });
  const nextStep = query.currentData?.steps.find((step) => !step.isCompleted);
  return { query, nextStep };
}
