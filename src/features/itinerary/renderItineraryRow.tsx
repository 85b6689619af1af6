import type { ReactElement } from "react";

import type { RowDragState } from "@/shared/ui/reorder/ReorderableList";

import type { ItineraryRow } from "./buildItineraryLayout";
import { ItineraryItemRow } from "./ItineraryItemRow";
import { DayHeaderRow, EmptySectionRow, UnscheduledHeaderRow } from "./SectionRows";
import type { RunItemAction } from "./useItemActions";

type RenderContext = {
  today: string;
  nextItemId: string | undefined;
  runItemAction: RunItemAction;
  openDayMenu: (date: string) => void;
  openNewItemEditor: (date: string | null) => void;
};

/** Passes the row's fields rather than the row, which is a new object after every change. */
export function renderItineraryRow(
  row: ItineraryRow,
  dragState: RowDragState,
  context: RenderContext,
): ReactElement {
  const { sectionDate, height } = row;
  const sectionProps = { height, onAddItem: context.openNewItemEditor };
  switch (row.type) {
    case "header":
      return sectionDate === null ? (
        <UnscheduledHeaderRow {...sectionProps} />
      ) : (
        <DayHeaderRow
          {...sectionProps}
          date={sectionDate}
          dayNumber={row.dayNumber}
          isToday={sectionDate === context.today}
          onOpenMenu={context.openDayMenu}
        />
      );
    case "empty":
      return <EmptySectionRow {...sectionProps} date={sectionDate} />;
    case "item":
      return (
        <ItineraryItemRow
          {...dragState}
          item={row.item}
          sectionDate={sectionDate}
          height={height}
          titleLineCount={row.titleLineCount}
          isFirst={row.isFirst}
          isLast={row.isLast}
          isNext={row.item.id === context.nextItemId}
          onAction={context.runItemAction}
        />
      );
  }
}
