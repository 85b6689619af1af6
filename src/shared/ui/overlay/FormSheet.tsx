import type { ReactElement, ReactNode } from "react";

import { ScrollBody } from "../ScrollBody";
import { DiscardDialog } from "./DiscardDialog";
import { useCurrentOverlay } from "./OverlayContext";
import { Sheet } from "./Sheet";
import { useOpenOverlay } from "./useOpenOverlay";

type Props = { title: string; isDirty: boolean; footer: ReactNode; children: ReactNode };

/** A sheet that asks before it discards edits. */
export function FormSheet({ title, isDirty, footer, children }: Props): ReactElement {
  const { close } = useCurrentOverlay();
  const openOverlay = useOpenOverlay();
  const confirmDiscard = (): void => openOverlay(<DiscardDialog onDiscard={close} />);
  return (
    <Sheet title={title} onDismiss={isDirty ? confirmDiscard : close}>
      <ScrollBody footer={footer}>{children}</ScrollBody>
    </Sheet>
  );
}
