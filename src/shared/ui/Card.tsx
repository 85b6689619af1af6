import { clsx } from "clsx";
import { Children, Fragment, type ReactElement, type ReactNode } from "react";
import { View } from "react-native";

type Props = { children: ReactNode; className?: string };

export function Card({ children, className }: Props): ReactElement {
  return (
    <View
      className={clsx("overflow-hidden rounded-card border border-border bg-surface", className)}
    >
      {children}
    </View>
  );
}

/** A card with a divider between its children. */
export function ListCard({ children, className }: Props): ReactElement {
  return (
    <Card className={className}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={index}>
          {index > 0 && <View className="h-px bg-border" />}
          {child}
        </Fragment>
      ))}
    </Card>
  );
}

export type CardRowPosition = { isFirst: boolean; isLast: boolean };

/** Classes that make consecutive rows of a virtualized list, equal in height, form a `ListCard`. */
export function getCardRowClassName({ isFirst, isLast }: CardRowPosition): string {
  return clsx(
    "overflow-hidden border-x border-b border-border bg-surface",
    // Android draws nothing inside a rounded view after one of its border widths is unset.
    isFirst ? "rounded-t-card border-t" : "border-t-0 pt-px",
    isLast && "rounded-b-card",
  );
}
