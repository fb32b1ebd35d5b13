/** The default picture of each offer kind. */
const offerImages = {
  tour: require("./source/tour.jpg"),
  upgrade: require("./source/upgrade.jpg"),
  late_checkout: require("./source/late-checkout.jpg"),
  other: require("./source/other.jpg"),
};

export default offerImages;
