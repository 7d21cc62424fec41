import type { ComponentType } from 'react';

import type { TransactionalDatabase } from '../database/Database';
import type { SecurityLevel } from '../domain/appLock';
import type { BackupFile } from '../domain/backupParser';
import type { WeekStart } from '../domain/dates';

export interface ConfirmationRequest {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel: string;
  isDestructive: boolean;
}

/** The picker is open while it is mounted, and calls `onConfirm` or `onCancel` once. */
export interface DatePickerProps {
  mode: 'date' | 'datetime';
  value: Date;
  minimumDate: Date;
  maximumDate: Date;
  weekStart: WeekStart;
  localeTag: string;
  uses24HourClock: boolean;
  onConfirm: (value: Date) => void;
  onCancel: () => void;
}

export interface PromptRequest {
  message: string;
  cancelLabel: string;
  allowsPasscode: boolean;
}

/** `unavailable` means that biometrics cannot be used now, as after a lockout. */
export type PromptResult = 'success' | 'failure' | 'unavailable';

export interface BiometricsService {
  getSecurityLevel: () => Promise<SecurityLevel>;
  showPrompt: (request: PromptRequest) => Promise<PromptResult>;
}

export interface ExportFile {
  name: string;
  mimeType: string;
  text: string;
}

export interface FileService {
  /** Resolves when the share sheet closes, whether or not the runner shared the file. */
  shareFile: (file: ExportFile) => Promise<void>;
  /** Resolves to null when the runner cancels. */
  pickFile: () => Promise<BackupFile | null>;
  deleteCachedFiles: () => void;
}

/** The capabilities that differ between a phone, the browser preview and tests. */
export interface Services {
  openDatabase: () => Promise<TransactionalDatabase>;
  requestConfirmation: (request: ConfirmationRequest) => Promise<boolean>;
  DatePicker: ComponentType<DatePickerProps>;
  biometrics: BiometricsService;
  files: FileService;
  setScreenPrivacy: (isEnabled: boolean) => Promise<void>;
}
