import type { ReactElement } from 'react';
import { conditions } from '../phone/state';
import { Actions, Card, Switch } from './controls';
import { useShared } from './hooks';
import { restartApp } from './phoneWindow';

export const PhoneCard = (): ReactElement => {
  const { online, inForeground, platform } = useShared(conditions);

  const switchPlatform = (android: boolean): void => {
    conditions.change({ platform: android ? 'android' : 'ios' });
    void restartApp();
  };

  return (
    <Card title="Phone">
      <Switch label="Offline" on={!online} onChange={on => conditions.change({ online: !on })} />
      <Switch
        label="App in the background"
        on={!inForeground}
        onChange={on => conditions.change({ inForeground: !on })}
      />
      <Switch
        label="Android, without billing"
        on={platform === 'android'}
        onChange={switchPlatform}
      />
      <Actions actions={[{ label: 'Restart the app', run: restartApp }]} />
    </Card>
  );
};
