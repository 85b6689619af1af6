import type { ReactElement } from "react";

import { ListCard } from "../Card";
import { ListRow, type ListRowProps } from "../ListRow";
import { ScrollBody } from "../ScrollBody";
import { useCurrentOverlay } from "./OverlayContext";
import { Sheet } from "./Sheet";

type Props = { title: string; options: ListRowProps[] };

/** A sheet of options. Choosing one closes the sheet before the option runs. */
export function MenuSheet({ title, options }: Props): ReactElement {
  const { close } = useCurrentOverlay();
  return (
    <Sheet title={title}>
      <ScrollBody>
        <ListCard>
          {options.map((option, index) => (
            <ListRow
              key={index}
              {...option}
              onPress={() => {
                close();
                option.onPress();
              }}
            />
          ))}
        </ListCard>
      </ScrollBody>
    </Sheet>
  );
}
