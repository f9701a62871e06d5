#preview {
  display: flex;
  justify-content: center;
  gap: clamp(24px, 4vw, 56px);
  height: 100dvh;
  padding-left: 28px;
}

.frame {
  position: relative;
  flex: none;
  align-self: center;
  width: 390px;
  height: min(844px, 100dvh - 48px);
  overflow: clip;
  border-radius: 46px;
  background: var(--card);
  box-shadow: 0 0 0 9px #141416, 0 0 0 11px #5c5c62, 0 24px 60px 8px #0004;
}

.frame iframe {
  display: block;
  width: 100%;
  height: 100%;
  border: 0;
}

.status-bar,
.home-bar {
  position: absolute;
  pointer-events: none;
}

.status-bar {
  inset: 0 0 auto;
  display: grid;
  grid-template-columns: 1fr 112px 1fr;
  place-items: center;
  height: 48px;
  font: 16px Roboto-SemiBold;
}

.island {
  width: 100%;
  height: 30px;
  border-radius: 15px;
  background: #0b0b0c;
}

.home-bar {
  inset: auto 128px 8px;
  height: 5px;
  border-radius: 3px;
  background: currentColor;
}

aside {
  flex: 0 1 720px;
  overflow-y: auto;
}

.panel {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(320px, 100%), 1fr));
  align-content: start;
  gap: 12px;
  padding: max(16px, 50dvh - 430px) 20px 20px 0;
}

.fold {
  display: none;
}

@media (max-width: 760px) {
  #preview {
    display: block;
    padding: 0;
  }

  .frame {
    width: 100%;
    height: 100%;
    border-radius: 0;
    box-shadow: none;
  }

  .status-bar,
  .home-bar,
  [data-unfolded='false'] .panel {
    display: none;
  }

  .panel {
    position: fixed;
    inset: 0;
    overflow-y: auto;
    padding: 16px 16px 16px 32px;
    background: var(--desk);
  }

  button.fold {
    position: fixed;
    top: 46%;
    left: 0;
    z-index: 1;
    display: block;
    padding: 12px 0;
    border-radius: 0 8px 8px 0;
    background: var(--text);
    color: var(--card);
    font-size: 11px;
    line-height: 15px;
    writing-mode: vertical-rl;
  }
}
