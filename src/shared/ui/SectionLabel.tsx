import type { ReactElement } from "react";

import { Text } from "./Text";

export function SectionLabel({ title }: { title: string }): ReactElement {
  return (
    <Text role="heading" variant="label" color="textMuted" className="pb-2 pt-3">
      {title}
    </Text>
  );
}
