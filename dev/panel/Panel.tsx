import axios from 'axios';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import logo from '../../assets/images/logo.svg';
import type { PanelNews } from '../panelRoutes';
import { HandOffCard } from './HandOffCard';
import { usePolled } from './hooks';
import { LoginCard } from './LoginCard';
import { MailCard } from './MailCard';
import { PhoneCard } from './PhoneCard';
import { PositionCard } from './PositionCard';
import { StoreCard } from './StoreCard';

const fetchNews = async (): Promise<PanelNews> => (await axios.get('/dev/news')).data;

export const Panel = (): ReactElement => {
  const [unfolded, setUnfolded] = useState(false);
  const [news] = usePolled(fetchNews);
  const fold = (): void => setUnfolded(false);

  const loadedBuild = useRef<string>(undefined);
  useEffect(() => {
    loadedBuild.current ??= news?.build;
    if (news && news.build !== loadedBuild.current) {
      window.location.reload();
    }
  }, [news]);

  return (
    <aside aria-label="Preview controls" data-unfolded={unfolded}>
      <button className="fold" aria-expanded={unfolded} onClick={() => setUnfolded(!unfolded)}>
        {unfolded ? 'Back to app' : 'Controls'}
      </button>
      <div className="panel">
        <header>
          <img src={logo} alt="" width={40} height={40} />
          <div>
            <h1>Saturhaul preview</h1>
            {news === null ? (
              <p role="alert">The server has stopped. Run npm run dev again.</p>
            ) : (
              <p>The real app and backend, on a simulated phone in Chicago.</p>
            )}
          </div>
        </header>
        <div className="column">
          <LoginCard onDone={fold} />
          <MailCard mails={news?.mails ?? []} onOpened={fold} />
          <HandOffCard onOpened={fold} />
        </div>
        <div className="column">
          <PhoneCard />
          <PositionCard />
          <StoreCard />
        </div>
      </div>
    </aside>
  );
};
