import { createRoot } from 'react-dom/client';
import { conditions } from '../phone/state';
import { Frame } from './Frame';
import { Panel } from './Panel';

// The same width as in frame.css.
const frameless = window.matchMedia('(max-width: 760px)');
const fitInsets = (): void =>
  conditions.change({
    insets: frameless.matches ? { top: 0, bottom: 0 } : { top: 48, bottom: 24 },
  });
frameless.addEventListener('change', fitInsets);
fitInsets();

createRoot(document.getElementById('preview')!).render(
  <>
    <Frame />
    <Panel />
  </>,
);
