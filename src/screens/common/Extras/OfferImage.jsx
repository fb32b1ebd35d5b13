import offerImages from "@assets/offerImages";
import { radii } from "@assets/scales";
import ContentImage from "@components/ContentImage";

/** `thumbnailSize` makes it a rounded square. Without it, `style` defines the box. */
const OfferImage = ({ kind, thumbnailSize, style, ...imageProps }) => {
  const thumbnailStyle = thumbnailSize && {
    width: thumbnailSize,
    height: thumbnailSize,
    borderRadius: radii.input,
  };

  return (
    <ContentImage
      defaultImage={offerImages[kind]}
      style={[thumbnailStyle, style]}
      {...imageProps}
    />
  );
};

export default OfferImage;
