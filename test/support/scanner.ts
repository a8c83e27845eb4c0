import { act, waitFor } from '@testing-library/react-native';

import type { FakePhone } from '@/dev/app/standIns';

/** Waits for the camera, then shows it `text` in `frameCount` frames. */
export async function scanCode(phone: FakePhone, text: string, frameCount = 1): Promise<void> {
  await waitFor(() => expect(phone.scanListeners.size).toBe(1));
  await act(async () => {
    for (let frame = 0; frame < frameCount; frame += 1) phone.scanCode(text);
  });
}
