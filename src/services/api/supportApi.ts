import { DETAILS_FILE_NAME, type SupportReport } from '../../domain/support/supportReport';
import type { ApiClient } from './apiClient';

function buildFormData({ topic, message, replyAddress, details }: SupportReport): FormData {
  const formData = new FormData();
  formData.append('topic', topic);
  formData.append('message', message);
  if (replyAddress !== null) formData.append('replyAddress', replyAddress);
  if (details !== null) {
    // On a phone `fetch` is Expo's, which encodes a `Blob` and rejects a `{ uri }` part.
    formData.append('details', new Blob([details], { type: 'text/plain' }), DETAILS_FILE_NAME);
  }
  return formData;
}

export async function sendSupportReport(api: ApiClient, report: SupportReport): Promise<void> {
  await api.sendRequest((client) =>
    client.POST('/support-reports', { body: report, bodySerializer: () => buildFormData(report) }),
  );
}
