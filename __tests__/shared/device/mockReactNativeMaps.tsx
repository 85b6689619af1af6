// Replaces react-native-maps, whose native module does not exist under Jest.

import { Component, type PropsWithChildren } from "react";
import { View } from "react-native";

export default class MapView extends Component<PropsWithChildren> {
  animateToRegion() {}

  override render() {
    return <View>{this.props.children}</View>;
  }
}

export function Marker({ children }: PropsWithChildren) {
  return <View>{children}</View>;
}
