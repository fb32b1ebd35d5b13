import defaultTipImages from "@assets/tipImages";
import ContentImage from "@components/ContentImage";

const TipImage = ({ tip, ...imageProps }) => (
  <ContentImage
    imageUrl={tip.imageUrl}
    defaultImage={defaultTipImages[tip.category]}
    {...imageProps}
  />
);

export default TipImage;
