import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import Send from "lucide-react-native/icons/send";
import { useGrantDealMutation, useListGrantableDealsQuery } from "@api";
import Badge from "@components/Badge";
import Column from "@components/Column";
import SubmitButton from "@components/form/SubmitButton";
import Sheet from "@components/sheets/Sheet";
import CardListSkeleton from "@components/states/CardListSkeleton";
import EmptyState from "@components/states/EmptyState";
import QueryContent from "@components/states/QueryContent";
import { useApiForm } from "@hooks/useApiForm";
import DealOption from "@screens/common/Extras/DealOption";
import { showSuccessToast } from "@utils/toasts";

const GrantDealForm = ({ stayId, onGranted }) => {
  const { t } = useTranslation();
  const dealsQuery = useListGrantableDealsQuery({ id: stayId });
  const [grantDeal] = useGrantDealMutation();

  const form = useApiForm({
    defaultValues: { dealId: null },
    async onSubmit({ dealId }, { clientId }) {
      await grantDeal({ body: { id: clientId, stayId, dealId } }).unwrap();
      onGranted();
      showSuccessToast(t("dealGrant.success"));
    },
  });
  const selectedDealId = useWatch({ control: form.control, name: "dealId" });

  const renderDeal = (deal) =>
    deal.isGranted ? (
      <DealOption
        key={deal.id}
        deal={deal}
        isSelected={false}
        disabled
        trailing={<Badge tone="success" label={t("dealGrant.granted")} />}
      />
    ) : (
      <DealOption
        key={deal.id}
        deal={deal}
        isSelected={deal.id === selectedDealId}
        onPress={() => form.setValue("dealId", deal.id)}
      />
    );

  return (
    <QueryContent query={dealsQuery} skeleton={<CardListSkeleton />}>
      {({ items }) =>
        items.length === 0 ? (
          <EmptyState
            image="emptyOffers"
            title={t("dealGrant.emptyTitle")}
            message={t("dealGrant.emptyMessage")}
          />
        ) : (
          <>
            <Column
              gap="sm"
              role="radiogroup"
              aria-label={t("content.deals.title")}
            >
              {items.map(renderDeal)}
            </Column>
            <SubmitButton
              form={form}
              title={t("dealGrant.submit")}
              icon={Send}
              isDisabled={!selectedDealId}
            />
          </>
        )
      }
    </QueryContent>
  );
};

/** Lets staff pick a deal and grant it to the stay. `sheet` comes from useSheet. */
const GrantDealSheet = ({ sheet, stayId }) => {
  const { t } = useTranslation();

  return (
    <Sheet sheet={sheet} title={t("dealGrant.title")}>
      <GrantDealForm stayId={stayId} onGranted={sheet.close} />
    </Sheet>
  );
};

export default GrantDealSheet;
