import type { ReactElement } from 'react';
import type { PanelNews } from '../panelRoutes';
import { Card } from './controls';
import { LinkChoices } from './LinkChoices';

interface Props extends Pick<PanelNews, 'mails'> {
  onOpened(): void;
}

export const MailCard = ({ mails, onOpened }: Props): ReactElement => (
  <Card title="Mail">
    {mails.length === 0 && <p>Sign in with any address in the app, and its mail arrives here.</p>}
    {mails.map(({ id, to, subject, text, links }, age) => (
      <details key={id} open={age === 0} className="entry">
        <summary>
          {subject}
          <p>To {to.join(', ')}</p>
        </summary>
        {text
          .split(/(https?:\/\/[^\s<>]+)|\n+/)
          .filter(part => part?.trim())
          .map((part, index) =>
            links.includes(part) ? (
              <LinkChoices key={index} url={part} onOpened={onOpened} />
            ) : (
              <p key={index}>{part}</p>
            ),
          )}
      </details>
    ))}
  </Card>
);
