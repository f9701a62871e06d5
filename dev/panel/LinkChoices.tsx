import type { ReactElement } from 'react';
import { openInApp } from './phoneWindow';

const APP_PATHS = /^\/(sign-in|[se]\/.+)$/;

export const LinkChoices = ({ url, onOpened }: { url: string; onOpened(): void }): ReactElement => {
  const { pathname, port, hostname, protocol } = new URL(url);
  const isOurs = port === window.location.port;
  const open = (): void => {
    openInApp(url);
    onOpened();
  };
  return (
    <div className="actions">
      {isOurs && APP_PATHS.test(pathname) && (
        <button className="main" onClick={open}>
          Open in the app
        </button>
      )}
      <a href={url} target="_blank" rel="noreferrer">
        {isOurs ? 'Open the page' : `Open ${hostname || protocol + pathname}`}
      </a>
    </div>
  );
};
