import { DiscardDialog } from "./DiscardDialog";
import { useCurrentOverlay } from "./OverlayContext";
import { useOpenOverlay } from "./useOpenOverlay";

/** Returns a function that closes the current sheet, after asking first if `isDirty`. */
export function useDismissForm(isDirty: boolean): () => void {
  const { close } = useCurrentOverlay();
  const openOverlay = useOpenOverlay();
  return isDirty ? () => openOverlay(<DiscardDialog onDiscard={close} />) : close;
}
