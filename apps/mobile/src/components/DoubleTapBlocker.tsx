import type { ReactElement } from "react";
import { Pressable, StyleSheet } from "react-native";

import { useIsDoubleTapOver } from "./useIsDoubleTapOver";

/** Briefly covers its parent each time that `contentKey` changes, and absorbs touches. */
export function DoubleTapBlocker({ contentKey }: { contentKey: string }): ReactElement | null {
  if (useIsDoubleTapOver(contentKey)) return null;
  return <Pressable aria-hidden accessible={false} style={StyleSheet.absoluteFill} />;
}
