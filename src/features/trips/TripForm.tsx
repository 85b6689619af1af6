import { zodResolver } from "@hookform/resolvers/zod";
import { StackActions, useNavigation, usePreventRemove } from "@react-navigation/native";
import { type ReactElement, useEffect } from "react";
import { useForm, useWatch } from "react-hook-form";

import { FormButtons } from "@/shared/ui/form/FormButtons";
import { CloseButton } from "@/shared/ui/IconButton";
import { DiscardDialog } from "@/shared/ui/overlay/DiscardDialog";
import { useOpenOverlay } from "@/shared/ui/overlay/useOpenOverlay";
import { Screen } from "@/shared/ui/Screen";
import { ScrollBody } from "@/shared/ui/ScrollBody";

import { DateFields, MoneyFields, RouteFields } from "./TripFormFields";
import {
  getDateRangeError,
  type TripFields,
  tripFormSchema,
  type TripFormValues,
} from "./tripFormSchema";

type Props = {
  title: string;
  tripId: string;
  defaultValues: TripFormValues;
  /** Once true, the form leaves for the trip's detail screen without asking. */
  isSaved: boolean;
  /** Whether to open Budget and its rate sheet after saving. */
  shouldAskForRates?: boolean;
  onSubmit: (fields: TripFields) => Promise<void>;
  onDelete?: () => void;
};

export function TripForm({
  title,
  tripId,
  defaultValues,
  isSaved,
  shouldAskForRates = false,
  onSubmit,
  onDelete,
}: Props): ReactElement {
  const navigation = useNavigation();
  const openOverlay = useOpenOverlay();
  const form = useForm({ resolver: zodResolver(tripFormSchema), defaultValues });
  const { isDirty, isSubmitting } = form.formState;
  const [startDate, endDate] = useWatch({ control: form.control, name: ["startDate", "endDate"] });
  const hasDateRangeError = getDateRangeError(startDate, endDate) !== undefined;

  usePreventRemove(isDirty && !isSaved, ({ data }) => {
    openOverlay(<DiscardDialog onDiscard={() => navigation.dispatch(data.action)} />);
  });

  useEffect(() => {
    if (!isSaved) return;
    const params = shouldAskForRates ? { tripId, tab: "Budget", shouldAskForRates } : { tripId };
    navigation.dispatch(StackActions.popTo("TripDetail", params, { merge: true }));
  }, [isSaved, navigation, shouldAskForRates, tripId]);

  const footer = (
    <FormButtons
      onSave={form.handleSubmit(onSubmit)}
      isSaveDisabled={hasDateRangeError || isSubmitting || isSaved}
      onDelete={onDelete}
    />
  );

  return (
    <Screen title={title} headerAccessory={<CloseButton onPress={navigation.goBack} />}>
      <ScrollBody footer={footer}>
        <RouteFields form={form} tripId={tripId} />
        <DateFields form={form} />
        <MoneyFields form={form} />
      </ScrollBody>
    </Screen>
  );
}
