import { useEffect, useState, type ReactElement } from 'react';
import { TOWN_TIME_ZONE } from '../phone/conditions';

const townTime = (): string =>
  new Date()
    .toLocaleTimeString('en-US', { timeStyle: 'short', timeZone: TOWN_TIME_ZONE })
    .replace(/\s[AP]M/, '');

export const Frame = (): ReactElement => {
  const [time, setTime] = useState(townTime);
  useEffect(() => {
    const ticks = setInterval(() => setTime(townTime()), 5000);
    return () => clearInterval(ticks);
  }, []);

  return (
    <main className="frame">
      <iframe title="Saturhaul" src={`/app/${window.location.search}`} />
      <div className="status-bar" aria-hidden>
        <span>{time}</span>
        <span className="island" />
        <svg width="54" height="12" fill="currentColor">
          <path d="M0 8h3v4H0zM5 6h3v6H5zM10 3h3v9h-3zM15 0h3v12h-3zM52 4h1.5v4H52z" />
          <rect
            x="26.5"
            y="0.5"
            width="24"
            height="11"
            rx="3.5"
            fill="none"
            stroke="currentColor"
          />
          <rect x="28" y="2" width="18" height="8" rx="2" />
        </svg>
      </div>
      <div className="home-bar" />
    </main>
  );
};
