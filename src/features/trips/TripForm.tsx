import { zodResolver } from "@hookform/resolvers/zod";
import { StackActions, useNavigation, usePreventRemove } from "@react-navigation/native";
import { type ReactElement, useEffect } from "react";
import { useForm, useWatch } from "react-hook-form";
import { View } from "react-native";

import { Button } from "@/shared/ui/Button";
import { IconButton } from "@/shared/ui/IconButton";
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
  onSubmit: (fields: TripFields) => Promise<void>;
  onDelete?: () => void;
};

export function TripForm({
  title,
  tripId,
  defaultValues,
  isSaved,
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
    if (isSaved) navigation.dispatch(StackActions.popTo("TripDetail", { tripId }));
  }, [isSaved, navigation, tripId]);

  const footer = (
    <View className="flex-row gap-3">
      {onDelete && (
        <Button variant="danger" icon="trash-outline" label="Delete" onPress={onDelete} />
      )}
      <Button
        label="Save"
        onPress={form.handleSubmit(onSubmit)}
        isDisabled={hasDateRangeError || isSubmitting || isSaved}
        className="grow"
      />
    </View>
  );

  return (
    <Screen
      title={title}
      headerAccessory={
        <IconButton
          label="Close"
          icon="close"
          onPress={navigation.goBack}
          className="bg-surface-muted"
        />
      }
    >
      <ScrollBody footer={footer}>
        <RouteFields form={form} tripId={tripId} />
        <DateFields form={form} />
        <MoneyFields form={form} />
      </ScrollBody>
    </Screen>
  );
}
