import type { SecurityLevel } from '../../src/domain/appLock';
import type {
  ConfirmationRequest,
  PromptRequest,
  PromptResult,
  Services,
} from '../../src/services/Services';
import { BrowserDatePicker } from './BrowserDatePicker';
import { browserFiles } from './browserFiles';
import { showDialog, type DialogAction } from './DialogHost';
import { openPreviewDatabase } from './openPreviewDatabase';
import { getPreviewOption } from './previewOptions';

function requestConfirmation(request: ConfirmationRequest): Promise<boolean> {
  return showDialog({
    title: request.title,
    message: request.message,
    actions: [
      { label: request.confirmLabel, value: true },
      { label: request.cancelLabel, value: false },
    ],
  });
}

function getSecurityLevel(): Promise<SecurityLevel> {
  const option = getPreviewOption('security');
  return Promise.resolve(option === 'none' || option === 'passcode' ? option : 'biometric');
}

function showPrompt(request: PromptRequest): Promise<PromptResult> {
  const passcodeAction: DialogAction<PromptResult> = { label: 'Enter passcode', value: 'success' };
  return showDialog<PromptResult>({
    icon: 'finger-print',
    title: request.message,
    message: 'A phone asks for your face or fingerprint here. Choose the result.',
    actions: [
      { label: 'Recognised', value: 'success' },
      ...(request.allowsPasscode ? [passcodeAction] : []),
      { label: 'Not recognised', value: 'failure' },
    ],
  });
}

export function createBrowserServices(): Services {
  return {
    openDatabase: openPreviewDatabase,
    requestConfirmation,
    DatePicker: BrowserDatePicker,
    biometrics: { getSecurityLevel, showPrompt },
    files: browserFiles,
    // A browser has no app switcher.
    setScreenPrivacy: () => Promise.resolve(),
  };
}
