/** What the recognizer stand-in does with a recording. The dev panel sets it. */
export interface SpeechScript {
  outcome: 'transcript' | 'silence' | 'failure';
  transcript: string;
}

const HEADER_END = '\n';

/**
 * Returns base64 that the dev app puts in front of the audio, which carries the script to the
 * server without any shared state. Its byte count is a multiple of 3, so it has no padding.
 */
export function encodeScriptHeader(script: SpeechScript): string {
  const text = encodeURIComponent(JSON.stringify(script));
  const paddedLength = Math.ceil((text.length + 1) / 3) * 3 - 1;
  return btoa(text.padEnd(paddedLength) + HEADER_END);
}

export function splitScriptHeader(bytes: Buffer): { script: SpeechScript; audioBytes: Buffer } {
  const headerLength = bytes.indexOf(HEADER_END);
  return {
    script: JSON.parse(decodeURIComponent(bytes.toString('ascii', 0, headerLength))),
    audioBytes: bytes.subarray(headerLength + 1),
  };
}
