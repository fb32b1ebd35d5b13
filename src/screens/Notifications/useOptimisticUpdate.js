import { useDispatch } from "react-redux";
import { api } from "@api";

/** Returns `(request, updateData)`, which changes the cache of `endpointName` at once and reverts it if `request` fails. */
export function useOptimisticUpdate(endpointName) {
  const dispatch = useDispatch();

  return async (request, updateData) => {
    const patch = dispatch(
      api.util.updateQueryData(endpointName, undefined, updateData),
    );
    try {
      await request.unwrap();
    } catch (error) {
      patch.undo();
      throw error;
    }
  };
}
