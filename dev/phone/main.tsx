import { createRoot } from 'react-dom/client';
import { App } from '../../src/App';
import { resetClippedViewScroll } from './clipping';
import type { Conditions } from './conditions';
import { controls, device } from './device';
import { conditions, onConditionChange } from './state';

const applyInsets = ({ top, bottom }: Conditions['insets']): void => {
  document.documentElement.style.setProperty('--inset-top', `${top}px`);
  document.documentElement.style.setProperty('--inset-bottom', `${bottom}px`);
};

applyInsets(conditions.get().insets);
onConditionChange('insets', applyInsets);
document.addEventListener('scroll', resetClippedViewScroll, { capture: true });
window.phone = controls;

// A phone has its fonts before the first frame.
await Promise.all([...document.fonts].map(font => font.load()));
createRoot(document.getElementById('app')!).render(<App device={device} />);
