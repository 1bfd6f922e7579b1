import { createMicrophone, type Microphone } from '../../../src/services/device/microphone';
import { useDevStore } from '../devStore';

async function readBlobBase64(uri: string): Promise<string> {
  const bytes = new Uint8Array(await (await fetch(uri)).arrayBuffer());
  return btoa(Array.from(bytes, (byte) => String.fromCharCode(byte)).join(''));
}

const microphone = createMicrophone({
  read: async (uri) => ({ base64: await readBlobBase64(uri), mimeType: 'audio/webm' }),
  delete: (uri) => URL.revokeObjectURL(uri),
  // A blob does not outlive its page.
  deleteAbandoned: () => undefined,
});

/** Records with expo-audio's web implementation. The dev panel holds the permission. */
export const browserMicrophone: Microphone = {
  ...microphone,
  getPermission: async () => useDevStore.getState().microphonePermission,
  async requestPermission() {
    const isDenied = useDevStore.getState().microphonePermission === 'denied';
    const isGranted = !isDenied && (await microphone.requestPermission());
    useDevStore.setState({ microphonePermission: isGranted ? 'granted' : 'denied' });
    return isGranted;
  },
};
