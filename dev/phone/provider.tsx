import axios from 'axios';
import { createRoot } from 'react-dom/client';
import type { Device } from '../../src/device/device';
import { Prompt } from './Prompt';

export const signInWithProvider: Device['signInWithProvider'] = async (provider, nonce) => {
  const root = createRoot(document.createElement('div'));
  const email = await new Promise<string | null>(resolve =>
    root.render(
      <Prompt
        mode="email"
        title={`Your account at ${provider.name}`}
        value="neighbor@example.com"
        confirmLabel="Continue"
        cancelLabel="Cancel"
        onPick={resolve}
        onCancel={() => resolve(null)}
      />,
    ),
  );
  root.unmount();
  return (
    email && (await axios.post<{ idToken: string }>('/dev/id-token', { email, nonce })).data.idToken
  );
};
