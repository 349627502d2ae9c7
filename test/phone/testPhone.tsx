import { EventEmitter } from "node:events";
import { AxiosError } from "axios";
// Under jest-expo the plain import is the phone's build, whose requests go nowhere.
import nodeAxios from "axios/dist/node/axios.cjs";
import { View } from "react-native";
import { nodeDevice } from "../support/nodeDevice.ts";
import { testCamera } from "./testCamera.tsx";

const devices = [];
afterAll(() => devices.forEach((device) => device.deleteFiles()));

/**
 * The device services of one phone, on real SQLite, files and HTTP. What it stores outlives a run
 * of the app. Without a server's address it is in airplane mode.
 */
export function testPhone({ serverUrl = "" } = {}) {
  const device = nodeDevice();
  devices.push(device);
  return {
    ...device,
    camera: testCamera(),
    motion: testMotion(),
    network: testNetwork(serverUrl),
    browser: { returnUrl: "cubeslip://auth/callback", open: jest.fn(async () => null) },
    sharing: {
      shareFile: jest.fn(async () => {}),
      shareText: jest.fn(async () => {}),
      renderPdf: jest.fn(async (html) => new TextEncoder().encode(html)),
    },
    dialogs: {
      confirm: jest.fn(async () => true),
      /** Answer it with `fireEvent(screen.getByTestId("date-picker"), "pick", date)`. */
      DatePicker: (props) => <View testID="date-picker" {...props} />,
    },
    system: {
      appVersion: "1.2.3",
      decimalMark: ".",
      openSettings: jest.fn(),
      keepAwake: jest.fn(() => jest.fn()),
      vibrate: jest.fn(),
    },
  };
}

function signal() {
  const emitter = new EventEmitter();
  return {
    send: (value) => void emitter.emit("value", value),
    listen(listener) {
      emitter.on("value", listener);
      return () => void emitter.off("value", listener);
    },
  };
}

function testMotion() {
  const motion = { ...signal(), present: true, isAvailable: async () => motion.present };
  return motion;
}

function testNetwork(serverUrl) {
  const changes = signal();
  const http = nodeAxios.getAdapter("http");
  let connected = serverUrl !== "";
  return {
    serverUrl,
    adapter: async (config) => {
      if (!connected) throw new AxiosError("Network Error", AxiosError.ERR_NETWORK, config);
      return http({ ...config, proxy: false });
    },
    isConnected: async () => connected,
    onChange: changes.listen,
    setConnected(value) {
      connected = value;
      changes.send(value);
    },
  };
}
