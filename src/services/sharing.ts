import type { View } from 'react-native';

/** A rectangle in window coordinates, at which an iPad anchors the share popover. */
export type ShareAnchor = { x: number; y: number; width: number; height: number };

export interface Sharing {
  /** Renders `view` to a temporary JPEG and returns its path. `view` needs `collapsable={false}`. */
  captureView(view: View): Promise<string>;
  /** Opens the system share sheet. Resolves identically whether the user shares or cancels. */
  shareFile(path: string, mimeType: string, anchor?: ShareAnchor): Promise<void>;
}
