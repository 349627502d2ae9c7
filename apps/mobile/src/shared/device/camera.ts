import type { ComponentType, Ref } from "react";
import type { StyleProp, ViewStyle } from "react-native";
import type { Bytes } from "./storage";

/** An upright still. */
export interface Picture {
  uri: string;
  widthPx: number;
  heightPx: number;
  /** What the picture's metadata claims, which can be far off. */
  focalLength35Mm: number | null;
  /** The picture as a JPEG of 300 KB or less. */
  toSnapshot(): Promise<Bytes>;
  /** Deletes the temporary file behind `uri`. */
  discard(): void;
}

export interface Shutter {
  /**
   * Rejects when the capture fails or hangs. Call it after `onReady`, one capture at a time.
   * `onExposed` fires as soon as the phone may move again.
   */
  takePicture(onExposed?: () => void): Promise<Picture>;
}

export interface ViewfinderProps {
  ref?: Ref<Shutter>;
  /** Keep the view 3:4 for stills: iOS crops them to its shape. */
  style: StyleProp<ViewStyle>;
  onReady?: () => void;
  /** There is no camera, or it would not start. */
  onUnavailable: () => void;
  /** Fires again and again while a barcode is in view. */
  onBarcode?: (text: string) => void;
}

export interface Camera {
  isAllowed(): Promise<boolean>;
  /** Shows the system's prompt, unless it has been answered for good. */
  askToUse(): Promise<boolean>;
  /** Mount one at a time, on the focused screen only. Overlays are siblings, not children. */
  Viewfinder: ComponentType<ViewfinderProps>;
}
