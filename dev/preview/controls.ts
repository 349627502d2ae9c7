import { create } from "zustand";
import { persist } from "zustand/middleware";
import type { SceneName } from "./scene/dockScenes";

export interface Photo {
  uri: string;
  widthPx: number;
  heightPx: number;
}

export interface Controls {
  network: "online" | "offline";
  camera: "allowed" | "denied" | "missing" | "failing";
  motion: "steady" | "shaking" | "missing";
  scene: SceneName;
  /** Shown in place of the drawn scene. It comes with no gravity. */
  photo: Photo | null;
  barcode: string;
}

/** The world around the preview's phone. The workbench sets it, and the stand-ins obey. */
export const useControls = create<Controls>()(
  persist(
    (): Controls => ({
      network: "online",
      camera: "allowed",
      motion: "steady",
      scene: "pallet",
      photo: null,
      barcode: "482-190337",
    }),
    { name: "preview-controls" },
  ),
);

// The workbench and the phone's frame are two windows on one storage.
addEventListener("storage", () => void useControls.persist.rehydrate());
