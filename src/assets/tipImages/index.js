/** The picture of a tip that has none of its own, by category. */
const defaultTipImages = {
  food: require("./source/food.jpg"),
  music: require("./source/music.jpg"),
  nightlife: require("./source/nightlife.jpg"),
  sights: require("./source/sights.jpg"),
  other: require("./source/other.jpg"),
};

export default defaultTipImages;
