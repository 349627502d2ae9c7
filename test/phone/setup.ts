import { setTextSize } from "./textSize.ts";

jest.mock("react-native-worklets", () => jest.requireActual("react-native-worklets/src/mock"));

// SQLite, HTTP and timers are real here, so screens also update between a test's steps.
beforeEach(() => void (globalThis.IS_REACT_ACT_ENVIRONMENT = false));

// React Native's Jest set-up has doubled text, under which many screens take another layout.
beforeEach(() => setTextSize(1));
