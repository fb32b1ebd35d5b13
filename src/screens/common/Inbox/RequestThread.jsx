import { StyleSheet, View } from "react-native";
import { spacing } from "@assets/scales";
import Column from "@components/Column";
import ScreenScrollView from "@components/screen/ScreenScrollView";
import QueryContent, { getVisibleData } from "@components/states/QueryContent";
import Skeleton from "@components/states/Skeleton";
import ChatView from "@screens/Chat/ChatView";
import RequestSummaryCard from "./RequestSummaryCard";

const RequestThreadSkeleton = () => (
  <Column gap="md">
    <Skeleton height={44} />
    <Skeleton height={112} />
    <Skeleton width="70%" height={60} />
  </Column>
);

/** A request's thread under the bar that `renderStatus(request)` returns. Other props go to ChatView. */
const RequestThread = ({ query, renderStatus, ...chatProps }) => {
  const request = getVisibleData(query);

  if (!request) {
    return (
      <ScreenScrollView>
        <QueryContent query={query} skeleton={<RequestThreadSkeleton />} />
      </ScreenScrollView>
    );
  }

  return (
    <>
      <View style={styles.status}>{renderStatus(request)}</View>
      <ChatView
        key={request.id}
        threadId={request.threadId}
        intro={<RequestSummaryCard request={request} />}
        {...chatProps}
      />
    </>
  );
};

const styles = StyleSheet.create({
  status: { paddingHorizontal: spacing.lg, paddingBottom: spacing.xs },
});

export default RequestThread;
