import type { ReactElement } from "react";

import { Dialog } from "./Dialog";

export function DiscardDialog({ onDiscard }: { onDiscard: () => void }): ReactElement {
  return (
    <Dialog
      title="Discard changes?"
      message="What you've entered here hasn't been saved."
      actions={[{ label: "Discard", variant: "danger", onPress: onDiscard }]}
      cancelLabel="Keep editing"
    />
  );
}
