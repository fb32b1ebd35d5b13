import { useTranslation } from "react-i18next";
import { skipToken } from "@reduxjs/toolkit/query";
import ExternalLink from "lucide-react-native/icons/external-link";
import FileText from "lucide-react-native/icons/file-text";
import Mail from "lucide-react-native/icons/mail";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import { useGetHostelQuery } from "@api";
import Icon from "@components/Icon";
import ListRow from "@components/ListRow";
import RowGroup from "@components/RowGroup";
import SectionHeader from "@components/SectionHeader";
import { useActiveStay, useCurrentHostel, useMode } from "@hooks/useAccount";
import { useExternalApps } from "@hooks/useExternalApps";
import { useLegalLinks } from "@hooks/useLegalLinks";

const LEGAL_LINK_ICONS = { terms: FileText, privacyPolicy: ShieldCheck };

/** Returns undefined while the user has no access to a hostel's profile. */
function useHostelProfile() {
  const hostel = useCurrentHostel();
  const isStaffMode = useMode() === "staff";
  const hasActiveStay = useActiveStay()?.accessStatus === "active";
  return useGetHostelQuery(
    isStaffMode || hasActiveStay ? { id: hostel.id } : skipToken,
  ).currentData;
}

const PrivacyLinks = () => {
  const { t } = useTranslation();
  const { openUrl, openMailComposer } = useExternalApps();
  const legalLinks = useLegalLinks();
  const hostel = useHostelProfile();
  const hasContactEmail = Boolean(hostel?.contactEmail);
  if (!hasContactEmail && legalLinks.length === 0) {
    return null;
  }

  const externalLinkIcon = (
    <Icon icon={ExternalLink} size={18} color="textSecondary" />
  );

  return (
    <>
      <SectionHeader title={t("privacy.links")} />
      <RowGroup>
        {hasContactEmail && (
          <ListRow
            icon={Mail}
            title={t("privacy.contact", { hostelName: hostel.name })}
            subtitle={hostel.contactEmail}
            trailing={externalLinkIcon}
            onPress={() => openMailComposer(hostel.contactEmail)}
          />
        )}
        {legalLinks.map(({ name, title, url }) => (
          <ListRow
            key={name}
            icon={LEGAL_LINK_ICONS[name]}
            title={title}
            trailing={externalLinkIcon}
            onPress={() => openUrl(url)}
          />
        ))}
      </RowGroup>
    </>
  );
};

export default PrivacyLinks;
