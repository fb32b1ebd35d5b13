import { useTranslation } from "react-i18next";
import { useGetHostelQuery } from "@api";
import AppText from "@components/AppText";
import Sheet from "@components/sheets/Sheet";
import QueryContent from "@components/states/QueryContent";
import Skeleton from "@components/states/Skeleton";

const TermsSheet = ({ sheet, hostelId }) => {
  const { t } = useTranslation();
  const hostelQuery = useGetHostelQuery({ id: hostelId });

  return (
    <Sheet sheet={sheet} title={t("checkIn.termsTitle")}>
      <QueryContent
        query={hostelQuery}
        skeleton={<Skeleton height={120} />}
        isCompact
      >
        {(hostel) => (
          <AppText>
            {hostel.terms ??
              t("checkIn.defaultTerms", { hostelName: hostel.name })}
          </AppText>
        )}
      </QueryContent>
    </Sheet>
  );
};

export default TermsSheet;
