const HomeExtrasSection = () => null;

export default HomeExtrasSection;
