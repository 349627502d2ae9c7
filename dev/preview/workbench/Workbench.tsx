import { useState } from "react";
import { useControls } from "../controls";
import { encodeJpeg } from "../encodeJpeg";
import { DOCK_SCENES, type SceneName } from "../scene/dockScenes";
import { Choice } from "./Choice";
import "./workbench.css";

const PHONES = {
  "360 × 640": { width: 360, height: 640 },
  "390 × 844": { width: 390, height: 844 },
  "430 × 932": { width: 430, height: 932 },
};
type PhoneName = keyof typeof PHONES;

/** The app in a phone-sized frame, with controls for the world around it. */
export function Workbench() {
  const controls = useControls();
  const set = useControls.setState;
  const [phone, setPhone] = useState<PhoneName>("390 × 844");

  async function showPhoto(file: File | undefined) {
    set({ photo: file ? await encodeJpeg(URL.createObjectURL(file)) : null });
  }

  return (
    <main className="workbench">
      <iframe title="Cubeslip" src="/" style={PHONES[phone]} />
      <aside>
        <h1>Cubeslip preview</h1>
        <p>The phone app on stand-ins for its camera, sensors and share sheet. Keep to one tab.</p>
        <Choice
          label="Phone"
          options={Object.keys(PHONES) as PhoneName[]}
          value={phone}
          onChange={setPhone}
        />
        <Choice
          label="Network"
          options={["online", "offline"]}
          value={controls.network}
          onChange={(network) => set({ network })}
        />
        <Choice
          label="Camera"
          options={["allowed", "denied", "missing", "failing"]}
          value={controls.camera}
          onChange={(camera) => set({ camera })}
        />
        <Choice
          label="Motion sensors"
          options={["steady", "shaking", "missing"]}
          value={controls.motion}
          onChange={(motion) => set({ motion })}
        />
        <Choice
          label="Scene"
          options={Object.keys(DOCK_SCENES) as SceneName[]}
          labelOf={(scene) => DOCK_SCENES[scene].label}
          value={controls.scene}
          onChange={(scene) => set({ scene, photo: null })}
        />
        {controls.photo ? (
          <button onClick={() => set({ photo: null })}>Drop my photo and show the scene</button>
        ) : (
          <label>
            Or a photo of your own
            <input
              type="file"
              accept="image/*"
              onChange={({ target }) => void showPhoto(target.files?.[0])}
            />
          </label>
        )}
        <label>
          Barcode in view
          <input
            value={controls.barcode}
            onChange={({ target }) => set({ barcode: target.value })}
          />
        </label>
      </aside>
    </main>
  );
}
