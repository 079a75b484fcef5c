import type { ComponentRef, ReactNode } from 'react';
import type { View } from 'react-native';

export interface NetworkMonitor {
  /** Calls `listener` when the phone regains a connection. Returns a function that unsubscribes. */
  subscribeToReconnect(listener: () => void): () => void;
}

export interface Haptics {
  playSelection(): void;
  playSuccess(): void;
}

export interface DateTimePickerProps {
  mode: 'date' | 'time';
  label: string;
  value: Date;
  minimumDate?: Date;
  maximumDate?: Date;
  onChange(value: Date): void;
}

/** A compact control that shows `value` and opens the system's picker. */
export type DateTimePicker = (props: DateTimePickerProps) => ReactNode;

export interface ImageSharer {
  /** Captures `view` as a PNG and opens the system's share sheet for it. */
  shareView(view: ComponentRef<typeof View>, title: string): Promise<void>;
}
