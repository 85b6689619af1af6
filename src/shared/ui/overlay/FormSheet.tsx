import type { ReactElement, ReactNode } from "react";

import { useDismissForm } from "./useDismissForm";
import { ScrollBody } from "../ScrollBody";
import { Sheet } from "./Sheet";

type Props = { title: string; isDirty: boolean; footer: ReactNode; children: ReactNode };

/** A sheet that asks before it discards edits. */
export function FormSheet({ title, isDirty, footer, children }: Props): ReactElement {
  const dismissForm = useDismissForm(isDirty);
  return (
    <Sheet title={title} onDismiss={dismissForm}>
      <ScrollBody footer={footer}>{children}</ScrollBody>
    </Sheet>
  );
}
