import { View } from "react-native";
import { useTranslation } from "react-i18next";
import ErrorState from "./ErrorState";

const ACCESS_ERROR_STATUSES = [403, 404];

/** Cached data stays visible through a failed refetch, unless the server has withdrawn access to it. */
export function getVisibleData({ currentData, error }) {
  return ACCESS_ERROR_STATUSES.includes(error?.status)
    ? undefined
    : currentData;
}

/** Renders `children(data)`, or the query's error with a retry, or `skeleton`. `isCompact` is for a section of a screen. */
const QueryContent = ({ query, skeleton, isCompact = false, children }) => {
  const { t } = useTranslation();
  const data = getVisibleData(query);

  if (data !== undefined) {
    return children(data);
  }
  if (query.isError && !query.isFetching) {
    return (
      <ErrorState
        error={query.error}
        isCompact={isCompact}
        onRetry={query.refetch}
      />
    );
  }
  return (
    <View accessible role="progressbar" aria-label={t("common.loading")}>
      {skeleton}
    </View>
  );
};

export default QueryContent;
