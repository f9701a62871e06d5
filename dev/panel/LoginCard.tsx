import type { Session } from '@saturhaul/domain';
import axios from 'axios';
import type { ReactElement } from 'react';
import { TEST_LOGINS, type TestLogin } from '../logins';
import { Actions, capitalized, Card } from './controls';
import { reinstallApp } from './phoneWindow';

export const LoginCard = ({ onDone }: { onDone(): void }): ReactElement => {
  const startAs = async (login?: TestLogin): Promise<void> => {
    await reinstallApp(login && (await axios.post<Session>('/dev/session', { login })).data);
    onDone();
  };
  return (
    <Card title="Test logins">
      <Actions
        actions={[
          { label: 'Guest', run: () => startAs() },
          ...TEST_LOGINS.map(login => ({ label: capitalized(login), run: () => startAs(login) })),
        ]}
      />
      <p>Each starts from a fresh install.</p>
    </Card>
  );
};
