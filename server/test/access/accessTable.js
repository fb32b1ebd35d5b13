// Who may call each operation. The records in a request belong to the owner, or to the owner's hostel.
const MANAGER = ["manager"];
const TEAM = ["staff", ...MANAGER];
const ACTIVE_OWNER = ["owner"];
// What a guest has bought, sent or received stays theirs after the stay has ended.
const OWNER = [...ACTIVE_OWNER, "expiredGuest"];
const OWNER_AND_TEAM = [...OWNER, ...TEAM];
const ACTIVE_GUESTS_AND_TEAM = [...ACTIVE_OWNER, "companion", ...TEAM];
const GUESTS_AND_TEAM = [...OWNER, "companion", ...TEAM];
const SIGNED_IN = [...GUESTS_AND_TEAM, "userWithoutStay", "otherManager"];
// These need no session. A code, link token or signature in the request is the credential.
const PUBLIC = [...SIGNED_IN, "nobody"];

const ACCOUNT = {
  getHealth: PUBLIC,
  getAppConfig: PUBLIC,
  sendSignInCode: PUBLIC,
  verifySignInCode: PUBLIC,
  startPlatformSignIn: PUBLIC,
  verifyPlatformSignIn: PUBLIC,
  relayAppleRequest: PUBLIC,
  relayAppleResponse: PUBLIC,
  getDeletionPage: PUBLIC,
  submitDeletionForm: PUBLIC,
  revokeSession: SIGNED_IN,
  getMe: SIGNED_IN,
  updateMe: SIGNED_IN,
  deleteMe: SIGNED_IN,
};

const ARRIVAL = {
  getDashboard: TEAM,
  listBookings: TEAM,
  createManualBooking: TEAM,
  getBooking: TEAM,
  updateBookingStatus: TEAM,
  updateBookingName: TEAM,
  importBookings: MANAGER,
  listBookingNotes: GUESTS_AND_TEAM,
  createBookingNote: TEAM,

  joinStay: SIGNED_IN,
  createJoinToken: ACTIVE_GUESTS_AND_TEAM,
  getStay: OWNER_AND_TEAM,
  getStayTimeline: TEAM,
  removeStay: TEAM,

  submitCheckIn: ACTIVE_OWNER,
  getCheckIn: OWNER_AND_TEAM,
  listCheckIns: TEAM,
  confirmCheckIn: TEAM,
  rejectCheckIn: TEAM,
  findStayByCheckInQrCode: TEAM,

  connectPms: MANAGER,
  getPmsConnectionStatus: MANAGER,
  testPmsConnection: MANAGER,
  disconnectPms: MANAGER,
  listPmsSyncItems: TEAM,
  retryPmsSyncItem: TEAM,
  receivePmsEvent: PUBLIC,
};

const COMMUNITY = {
  getCommunity: ACTIVE_GUESTS_AND_TEAM,
  listActivities: GUESTS_AND_TEAM,
  getActivity: GUESTS_AND_TEAM,
  createActivity: ACTIVE_GUESTS_AND_TEAM,
  joinActivity: ACTIVE_GUESTS_AND_TEAM,
  leaveActivity: ACTIVE_GUESTS_AND_TEAM,
  cancelActivity: ACTIVE_OWNER,
  removeActivity: TEAM,

  reportMessage: GUESTS_AND_TEAM,
  listReports: TEAM,
  dismissReport: TEAM,
  hideMessage: TEAM,
  restoreMessage: TEAM,
  listBlockedUsers: SIGNED_IN,
  blockUser: SIGNED_IN,
  unblockUser: SIGNED_IN,
  listMutedUsers: TEAM,
  muteUser: TEAM,
  unmuteUser: TEAM,
};

const EXTRAS = {
  listOffers: ACTIVE_GUESTS_AND_TEAM,
  listManagedOffers: MANAGER,
  createOffer: MANAGER,
  updateOffer: MANAGER,
  deleteOffer: MANAGER,

  listStayDeals: SIGNED_IN,
  listDeals: TEAM,
  listGrantableDeals: TEAM,
  grantDeal: TEAM,
  createDeal: MANAGER,
  updateDeal: MANAGER,
  deleteDeal: MANAGER,

  getOrderQuote: ACTIVE_OWNER,
  createPendingOrder: ACTIVE_OWNER,
  listOrders: OWNER,
  getOrder: OWNER_AND_TEAM,
  cancelUnpaidOrder: OWNER,
  listOrderDays: TEAM,
  listStaffOrders: TEAM,
  getStaffOrder: TEAM,
  setOrderFulfillment: TEAM,

  createPaymentAttempt: ACTIVE_OWNER,
  markPaymentSubmitted: OWNER,
  requestOrderRefund: MANAGER,
  receivePaymentReturn: PUBLIC,
  receivePaymentEvent: PUBLIC,
};

const FEEDBACK = {
  listFeedbackForms: ACTIVE_GUESTS_AND_TEAM,
  createFeedbackForm: MANAGER,
  updateFeedbackForm: MANAGER,
  deleteFeedbackForm: MANAGER,

  listFeedbackPrompts: ACTIVE_OWNER,
  submitFeedback: ACTIVE_OWNER,
  getFeedbackResponse: OWNER_AND_TEAM,
  recordReviewOpen: OWNER,
  listFeedbackResponses: TEAM,

  listAlerts: TEAM,
  acknowledgeAlertReceipt: TEAM,
  claimAlert: TEAM,
  resolveAlert: TEAM,
  submitFollowUpScore: ACTIVE_OWNER,

  getInsights: MANAGER,
  createExportLink: MANAGER,
  downloadExport: PUBLIC,
};

const HOSTEL = {
  getPoster: PUBLIC,
  getHostelSummary: SIGNED_IN,
  getHostel: ACTIVE_GUESTS_AND_TEAM,
  getManageSummary: TEAM,
  getHostelSettings: MANAGER,
  updateHostel: MANAGER,
  getSetupChecklist: MANAGER,
  completeSetupStep: MANAGER,
  skipSetupStep: MANAGER,
  uploadImage: MANAGER,
  getImage: PUBLIC,

  listTips: ACTIVE_GUESTS_AND_TEAM,
  createTip: MANAGER,
  updateTip: MANAGER,
  deleteTip: MANAGER,

  createInvite: MANAGER,
  listInvites: MANAGER,
  revokeInvite: MANAGER,
  listTeamMembers: MANAGER,
  updateTeamMember: MANAGER,
  removeTeamMember: MANAGER,
};

const INBOX = {
  // The thread is the owner's staff chat. messaging/threadAccess.test.js covers the other kinds.
  listMessages: OWNER_AND_TEAM,
  sendMessage: [...ACTIVE_OWNER, ...TEAM],
  markThreadRead: OWNER_AND_TEAM,
  getUnreadCounts: OWNER,

  uploadRequestPhoto: ACTIVE_OWNER,
  createRequest: ACTIVE_OWNER,
  listRequests: OWNER,
  getRequest: OWNER_AND_TEAM,
  getRequestPhoto: OWNER_AND_TEAM,

  getStaffInboxCounts: TEAM,
  listStaffChats: TEAM,
  listChatRecipients: TEAM,
  listStaffRequests: TEAM,
  claimRequest: TEAM,
  releaseRequest: TEAM,
  resolveRequest: TEAM,
  reopenRequest: TEAM,
  listReplyTemplates: TEAM,
  createReplyTemplate: TEAM,
  deleteReplyTemplate: TEAM,
};

const NOTIFICATIONS = {
  createCampaign: MANAGER,
  listCampaigns: MANAGER,
  getCampaign: MANAGER,
  updateCampaign: MANAGER,
  cancelCampaign: MANAGER,
  retryCampaign: MANAGER,
  withdrawCampaign: MANAGER,
  countCampaignAudience: MANAGER,
  getCampaignLinkOptions: MANAGER,
  listAnnouncements: ACTIVE_OWNER,

  listNotifications: SIGNED_IN,
  listMissedNotifications: SIGNED_IN,
  countUnreadNotifications: SIGNED_IN,
  markNotificationsRead: SIGNED_IN,
  acknowledgeNotifications: SIGNED_IN,
  getNotificationPreferences: SIGNED_IN,
  updateNotificationPreference: SIGNED_IN,
  listReminders: SIGNED_IN,
};

export const ALLOWED_CALLERS = {
  ...ACCOUNT,
  ...ARRIVAL,
  ...COMMUNITY,
  ...EXTRAS,
  ...FEEDBACK,
  ...HOSTEL,
  ...INBOX,
  ...NOTIFICATIONS,
};
