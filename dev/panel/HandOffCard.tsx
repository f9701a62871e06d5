import type { ReactElement } from 'react';
import { SYSTEM_SETTINGS_URL } from '../phone/conditions';
import { handOffs } from '../phone/state';
import { Actions, Card } from './controls';
import { useShared } from './hooks';
import { LinkChoices } from './LinkChoices';

const openPage = (html: string): Window | null =>
  window.open(URL.createObjectURL(new Blob([html], { type: 'text/html;charset=utf-8' })));

export const HandOffCard = ({ onOpened }: { onOpened(): void }): ReactElement => {
  const { opened, shared, printed } = useShared(handOffs);
  const [link, share, printout] = [opened.at(-1), shared.at(-1), printed.at(-1)];
  // A new key makes the entry flash again.
  return (
    <Card title="Handed to other apps">
      {!link && !share && !printout && <p>Directions, shared links and printouts show here.</p>}
      {link && (
        <div key={`link ${opened.length}`} className="entry">
          Opened
          {link === SYSTEM_SETTINGS_URL ? (
            <p>The phone’s settings. Here, permissions are under Position.</p>
          ) : (
            <>
              <p>{link}</p>
              <LinkChoices url={link} onOpened={onOpened} />
            </>
          )}
        </div>
      )}
      {share && (
        <div key={`share ${shared.length}`} className="entry">
          Shared
          <p>{share.message}</p>
          <LinkChoices url={share.url} onOpened={onOpened} />
        </div>
      )}
      {printout && (
        <div key={`print ${printed.length}`} className="entry">
          Printed
          <p>{printout.name}</p>
          <Actions actions={[{ label: 'View the printout', run: () => openPage(printout.html) }]} />
        </div>
      )}
    </Card>
  );
};
