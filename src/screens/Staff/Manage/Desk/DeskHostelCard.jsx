import { useTranslation } from "react-i18next";
import { useGetHostelQuery } from "@api";
import { useCurrentHostel } from "@hooks/useAccount";
import HostelCard from "../HostelCard";

const DeskHostelCard = () => {
  const { t } = useTranslation();
  const { id, name, coverImageUrl } = useCurrentHostel();
  const { currentData: profile } = useGetHostelQuery({ id });

  return (
    <HostelCard
      coverImageUrl={coverImageUrl}
      title={name}
      subtitle={
        profile &&
        t("manage.desk.times", {
          checkInTime: profile.checkInTime,
          checkOutTime: profile.checkOutTime,
        })
      }
    />
  );
};

export default DeskHostelCard;
