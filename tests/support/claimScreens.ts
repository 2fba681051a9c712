import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { pressControl, typeText } from './controls';
import type { FakeServices } from './createFakeServices';
import { renderApp, type RenderOptions, setOnline } from './renderApp';

export async function pickTreatmentDate(date: string) {
  await pressControl(/^Treatment date/);
  fireEvent.changeText(screen.getByTestId('calendar'), date);
  await pressControl('Done');
}

export async function openNewClaim(options?: RenderOptions) {
  const app = await renderApp(options);
  await pressControl('New claim');
  await screen.findByText(/available in \d{4}$/);
  return app;
}

export async function selectDocumentSource(label: RegExp) {
  await pressControl(/^Add (your receipt|a document)$/);
  await pressControl(label);
}

export async function attachReceipt() {
  await selectDocumentSource(/^Choose from photos/);
  await screen.findByLabelText('View receipt');
}

/** Leaves a valid RM150 claim with one receipt in the form. */
export async function openCompletedClaim(options?: RenderOptions) {
  const app = await openNewClaim(options);
  typeText('Amount', '150');
  typeText('Provider name', 'Klinik Seri Mawar');
  typeText('Provider address', '12 Jalan Reko');
  await attachReceipt();
  return app;
}

/** Submits a claim offline, and opens its detail. */
export async function openWaitingClaim() {
  const app = await openCompletedClaim();
  await setOnline(app.services, false);
  await pressControl('Submit');
  await pressControl('View claim');
  await waitFor(() => expect(screen.getByLabelText('Send now')).toBeEnabled());
  return app;
}

export function getStoredFiles({ fileStorage }: FakeServices) {
  return [...fileStorage.files.values()];
}
