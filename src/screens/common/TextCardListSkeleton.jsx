import CardListSkeleton from "@components/states/CardListSkeleton";
import CardTextSkeleton from "./CardTextSkeleton";

const TextCardListSkeleton = () => (
  <CardListSkeleton>
    <CardTextSkeleton />
  </CardListSkeleton>
);

export default TextCardListSkeleton;
