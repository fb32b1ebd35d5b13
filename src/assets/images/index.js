const images = {
  defaultHostelCover: require("./source/default-hostel-cover.jpg"),
  onboardingCheckIn: require("./source/onboarding-check-in.jpg"),
  onboardingExplore: require("./source/onboarding-explore.jpg"),
  onboardingCommunity: require("./source/onboarding-community.jpg"),
};

export default images;
