import { expect } from './fixtures';

/** Dev settings with the microphone granted, under which a recording transcribes to `transcript`. */
export function createSpeechSettings(transcript, outcome = 'transcript') {
  return { microphonePermission: 'granted', speechScript: { outcome, transcript } };
}

/** Lets Chromium's fake microphone record for at least a second, then stops it. */
export async function finishRecording(page) {
  await expect(page.getByRole('heading', { name: 'Listening…' })).toBeVisible();
  await expect(page.getByRole('timer')).not.toHaveText(/^0:00/);
  await page.getByRole('button', { name: 'Stop recording' }).click();
}

export async function submitTranscript(page, transcript) {
  await page.getByRole('textbox', { name: 'What should we add?' }).fill(transcript);
  await page.getByRole('button', { name: 'Create draft' }).click();
}
