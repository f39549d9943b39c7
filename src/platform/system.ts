import type { ComponentType } from 'react';

export interface NetworkService {
  /** Calls `listener` with the current state, then on each change. Returns the unsubscriber. */
  subscribe(listener: (isConnected: boolean) => void): () => void;
}

export interface DeviceDetails {
  model: string;
  systemName: string;
  systemVersion: string;
  appVersion: string;
}

/** Unencrypted storage for persisted Redux state. */
export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

/**
 * Mounted only while open; it presents itself modally. Dates are calendar dates as `YYYY-MM-DD`.
 */
export interface DatePickerProps {
  title: string;
  initialDate: string;
  maximumDate: string;
  onConfirm(date: string): void;
  onCancel(): void;
}

export type DatePickerComponent = ComponentType<DatePickerProps>;
