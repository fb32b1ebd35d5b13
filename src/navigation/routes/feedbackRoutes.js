import routeNames from "@utils/routeNames";

export const feedbackRoutes = [
  {
    name: routeNames.feedback,
    access: "activeGuest",
    getComponent: () =>
      require("@screens/Guest/Feedback/FeedbackScreen").default,
  },
  {
    name: routeNames.followUpScore,
    access: "activeGuest",
    getComponent: () =>
      require("@screens/Guest/Feedback/FollowUpScoreScreen").default,
  },
  {
    name: routeNames.feedbackResult,
    access: "activeGuest",
    getComponent: () =>
      require("@screens/Guest/Feedback/FeedbackResultScreen").default,
  },
  {
    name: routeNames.alertList,
    access: "staff",
    getComponent: () =>
      require("@screens/Staff/Alerts/AlertListScreen").default,
  },
  {
    name: routeNames.feedbackResponseList,
    access: "staff",
    getComponent: () =>
      require("@screens/Staff/FeedbackResponses/FeedbackResponseListScreen")
        .default,
  },
  {
    name: routeNames.feedbackResponseDetail,
    access: "staff",
    getComponent: () =>
      require("@screens/Staff/FeedbackResponses/FeedbackResponseDetailScreen")
        .default,
  },
  {
    name: routeNames.feedbackFormList,
    access: "manager",
    getComponent: () =>
      require("@screens/Staff/FeedbackForms/FeedbackFormListScreen").default,
  },
  {
    name: routeNames.feedbackFormEditor,
    access: "manager",
    getComponent: () =>
      require("@screens/Staff/FeedbackForms/FeedbackFormEditorScreen").default,
  },
  {
    name: routeNames.feedbackFormPreview,
    access: "manager",
    getComponent: () =>
      require("@screens/Staff/FeedbackForms/FeedbackFormPreviewScreen").default,
  },
  {
    name: routeNames.insights,
    access: "manager",
    getComponent: () =>
      require("@screens/Staff/Insights/InsightsScreen").default,
  },
  {
    name: routeNames.dataExport,
    access: "manager",
    getComponent: () =>
      require("@screens/Staff/Insights/DataExportScreen").default,
  },
];
