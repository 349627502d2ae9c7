import type { AxiosAdapter } from "axios";
import type { ComponentType } from "react";
import type { Camera } from "./camera";
import type { Motion } from "./motion";
import type { Bytes, Files, Secrets, Sqlite } from "./storage";

/** All that the app needs of a phone. An entry point hands it in. */
export interface DeviceServices {
  camera: Camera;
  motion: Motion;
  sqlite: Sqlite;
  files: Files;
  secrets: Secrets;
  crypto: Cryptography;
  network: Network;
  browser: BrowserSignIn;
  sharing: Sharing;
  dialogs: Dialogs;
  system: System;
}

export interface Cryptography {
  randomUuid(): string;
  randomBytes(count: number): Bytes;
  sha256(bytes: Bytes): Promise<Bytes>;
}

export interface Network {
  serverUrl: string;
  /** Carries the app's HTTP requests. */
  adapter: AxiosAdapter;
  /** A hint for banners and retries, never a reason not to try. */
  isConnected(): Promise<boolean>;
  onChange(listener: (connected: boolean) => void): () => void;
}

export interface BrowserSignIn {
  /** The link by which the browser comes back to the app. */
  returnUrl: string;
  /** Resolves to the return link with its query, or to null when the browser was left. */
  open(url: string): Promise<string | null>;
}

export interface Sharing {
  /** Also resolves when the person cancels, so never report a file as sent. One at a time. */
  shareFile(file: { uri: string; name: string; mimeType: string }): Promise<void>;
  shareText(text: string): Promise<void>;
  /** Lays self-contained HTML out on US Letter pages. */
  renderPdf(html: string): Promise<Bytes>;
}

export interface Question {
  title: string;
  message: string;
  /** Names the step that cannot be undone, such as "Discard". */
  confirmLabel: string;
  cancelLabel: string;
}

export interface DatePickerProps {
  label: string;
  value: Date;
  onPick: (date: Date) => void;
  onCancel: () => void;
}

export interface Dialogs {
  confirm(question: Question): Promise<boolean>;
  /** Open while mounted: a calendar in place on iOS, a dialog on Android. Unmount it on either answer. */
  DatePicker: ComponentType<DatePickerProps>;
}

export interface System {
  appVersion: string;
  decimalMark: "." | ",";
  openSettings(): void;
  /** Keeps the screen on until the returned function is called. */
  keepAwake(): () => void;
  vibrate(feel: "tick" | "success"): void;
}
