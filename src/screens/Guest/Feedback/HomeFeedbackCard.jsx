const HomeFeedbackCard = () => null;

export default HomeFeedbackCard;
