import { act, waitFor } from '@testing-library/react-native';
import { type Confirmation, DEFAULT_CANCEL_LABEL, type DialogService } from '@/services/dialogs';

export class FakeDialogService implements DialogService {
  openDialog: Confirmation | null = null;
  private resolveDialog?: (isConfirmed: boolean) => void;

  requestConfirmation(confirmation: Confirmation) {
    this.openDialog = confirmation;
    return new Promise<boolean>((resolve) => {
      this.resolveDialog = resolve;
    });
  }

  /** Waits for a dialog, presses its button `label` and returns the dialog's texts. */
  async pressButton(label: string) {
    await waitFor(() => expect(this.openDialog).not.toBeNull());
    const dialog = this.openDialog!;
    expect([dialog.confirmLabel, dialog.cancelLabel ?? DEFAULT_CANCEL_LABEL]).toContain(label);
    this.openDialog = null;
    await act(async () => this.resolveDialog?.(label === dialog.confirmLabel));
    return dialog;
  }
}
