import { type ReactElement, type ReactNode, useState } from "react";
import { Pressable, View } from "react-native";

import { clampValue } from "@/shared/utils/collections";
import { type DateRange, getMonthStart } from "@/shared/utils/dates";
import { formatMonthAndYear } from "@/shared/utils/formatDates";
import { useToday } from "@/shared/utils/useClock";

import { Icon } from "../Icon";
import { IconButton } from "../IconButton";
import { useCurrentOverlay } from "../overlay/OverlayContext";
import { Sheet } from "../overlay/Sheet";
import { ScrollBody } from "../ScrollBody";
import { Text } from "../Text";
import { type DateSelectionProps, MonthGrid } from "./MonthGrid";
import { YearGrid } from "./YearGrid";

const DEFAULT_SELECTABLE_RANGE = { startDate: "1950-01-01", endDate: "2099-12-31" };

type Props = DateSelectionProps & {
  title: string;
  /** Decides the first month shown when no date is selected. Defaults to today. */
  referenceDate?: string | null;
  selectableRange?: DateRange;
  footer?: ReactNode;
};

/** A calendar. Choosing a date closes the sheet. */
export function DateSheet({
  title,
  referenceDate,
  selectableRange = DEFAULT_SELECTABLE_RANGE,
  footer,
  onSelect,
  ...gridProps
}: Props): ReactElement {
  const { close } = useCurrentOverlay();
  const today = useToday();
  const [visibleDate, setVisibleDate] = useState(gridProps.selectedDate ?? referenceDate ?? today);
  const [unit, setUnit] = useState<"month" | "year">("month");

  const firstMonth = getMonthStart(selectableRange.startDate);
  const lastMonth = getMonthStart(selectableRange.endDate);
  const month = clampValue(getMonthStart(visibleDate), firstMonth, lastMonth);
  const monthsPerPage = unit === "month" ? 1 : 12;

  return (
    <Sheet title={title}>
      <ScrollBody footer={footer}>
        <View className="-mb-2 flex-row items-center">
          <Pressable
            role="button"
            aria-expanded={unit === "year"}
            onPress={() => setUnit(unit === "month" ? "year" : "month")}
            className="min-h-11 flex-1 flex-row items-center gap-1.5 active:opacity-60"
          >
            <Text variant="bodyStrong">
              {unit === "month" ? formatMonthAndYear(month) : month.slice(0, 4)}
            </Text>
            <Icon
              name={unit === "month" ? "chevron-down" : "chevron-up"}
              size={16}
              color="accent"
            />
          </Pressable>
          <IconButton
            label={`Previous ${unit}`}
            icon="chevron-back"
            isDisabled={month === firstMonth}
            onPress={() => setVisibleDate(getMonthStart(month, -monthsPerPage))}
          />
          <IconButton
            label={`Next ${unit}`}
            icon="chevron-forward"
            isDisabled={month === lastMonth}
            onPress={() => setVisibleDate(getMonthStart(month, monthsPerPage))}
          />
        </View>
        {unit === "month" ? (
          <MonthGrid
            {...gridProps}
            monthStart={month}
            selectableRange={selectableRange}
            onSelect={(date) => {
              close();
              onSelect(date);
            }}
          />
        ) : (
          <YearGrid
            selectedMonth={month}
            selectableMonths={{ startDate: firstMonth, endDate: lastMonth }}
            onSelect={(monthStart) => {
              setVisibleDate(monthStart);
              setUnit("month");
            }}
          />
        )}
      </ScrollBody>
    </Sheet>
  );
}
