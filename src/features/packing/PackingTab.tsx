import { type ReactElement, useCallback, useMemo, useRef, useState } from "react";
import { View } from "react-native";

import type { PackingItem, Trip } from "@/shared/sync/entities";
import { useCommitChanges } from "@/shared/sync/useCommitChanges";
import { useSyncRefreshControl } from "@/shared/sync/useSyncRefreshControl";
import { Button } from "@/shared/ui/Button";
import { CategoryFilter } from "@/shared/ui/CategoryChips";
import { EmptyState } from "@/shared/ui/EmptyState";
import { FloatingArea } from "@/shared/ui/FloatingArea";
import {
  type ListSection,
  SectionedList,
  type SectionedListHandle,
} from "@/shared/ui/SectionedList";
import { useRetainedState } from "@/shared/ui/useRetainedState";
import { listKeys, sortByOrder } from "@/shared/utils/collections";

import { AddItemBar } from "./AddItemBar";
import { PACKING_CATEGORIES, type PackingCategory } from "./packingCategories";
import { addPackingItems } from "./packingChanges";
import { PackingItemRow } from "./PackingItemRow";
import { calculateProgress, formatProgress } from "./packingProgress";
import { PackingSummary } from "./PackingSummary";
import { usePackingActions } from "./usePackingActions";

type PackingSection = ListSection<PackingCategory, PackingItem>;

function buildSections(
  items: readonly PackingItem[],
  filter: PackingCategory | null,
): PackingSection[] {
  return (filter ? [filter] : listKeys(PACKING_CATEGORIES))
    .map((key) => ({ key, items: sortByOrder(items.filter((item) => item.category === key)) }))
    .filter((section) => section.items.length > 0);
}

function describeSection({ key, items }: PackingSection): { title: string; detail: string } {
  return { title: PACKING_CATEGORIES[key].label, detail: formatProgress(calculateProgress(items)) };
}

export function PackingTab({ trip, items }: { trip: Trip; items: PackingItem[] }): ReactElement {
  const refreshControl = useSyncRefreshControl();
  const listRef = useRef<SectionedListHandle>(null);
  const commitChanges = useCommitChanges();
  const [filter, setFilter] = useState<PackingCategory | null>(null);
  const [newItemCategory, setNewItemCategory] = useRetainedState<PackingCategory>(
    "newItemCategory",
    "clothes",
  );
  const sections = useMemo(() => buildSections(items, filter), [items, filter]);
  const { toggleItem, editItem, deleteItem, openCopySheet, openListMenu } = usePackingActions(
    trip.id,
    items,
  );

  const renderItem = useCallback(
    (item: PackingItem) => (
      // The key resets the swipe state when the list recycles the row for another item.
      <PackingItemRow
        key={item.id}
        item={item}
        onToggle={toggleItem}
        onEdit={editItem}
        onDelete={deleteItem}
      />
    ),
    [toggleItem, editItem, deleteItem],
  );

  // The filter and the new item's category follow each other, so that a new item is always visible.
  function changeFilter(category: PackingCategory | null): void {
    setFilter(category);
    if (category !== null) setNewItemCategory(category);
  }

  async function addItem(name: string): Promise<boolean> {
    const changes = addPackingItems(trip.id, items, [
      { name, category: newItemCategory, quantity: 1 },
    ]);
    const isStored = await commitChanges(changes);
    listRef.current?.scrollToItem(changes[0]!.record.id);
    return isStored;
  }

  return (
    <>
      <View className="flex-1">
        <SectionedList
          ref={listRef}
          sections={sections}
          describeSection={describeSection}
          renderItem={renderItem}
          refreshControl={refreshControl}
          ListHeaderComponent={
            <>
              <PackingSummary
                progress={calculateProgress(items)}
                onCopy={openCopySheet}
                onOpenMenu={openListMenu}
              />
              {items.length > 0 && (
                <View className="-mx-gutter mt-4">
                  <CategoryFilter
                    options={PACKING_CATEGORIES}
                    value={filter}
                    onChange={changeFilter}
                  />
                </View>
              )}
            </>
          }
          ListEmptyComponent={
            <PackingEmptyState category={items.length > 0 ? filter : null} onCopy={openCopySheet} />
          }
        />
        <FloatingArea hasBottomBar />
      </View>
      <AddItemBar
        category={newItemCategory}
        onCategoryChange={filter ? changeFilter : setNewItemCategory}
        onAdd={addItem}
      />
    </>
  );
}

/** `category` is null when the whole list is empty. */
function PackingEmptyState({
  category,
  onCopy,
}: {
  category: PackingCategory | null;
  onCopy: () => void;
}): ReactElement {
  if (category !== null) {
    const { icon, label } = PACKING_CATEGORIES[category];
    return (
      <EmptyState icon={icon} title={`Nothing in ${label}`} message="Add the first item below." />
    );
  }
  return (
    <EmptyState
      icon="bag-check-outline"
      title="What's in your bag?"
      message="Add items below, or start from the list you made for another trip."
    >
      <Button icon="copy-outline" label="Copy from trip" onPress={onCopy} />
    </EmptyState>
  );
}
