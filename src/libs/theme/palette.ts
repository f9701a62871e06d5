const light = {
  page: '#FFFFFF',
  card: '#F5F5F5',
  text: '#2A2A2A',
  muted: '#666666',
  divider: '#EEEEEE',
  outline: '#8E8E93',
  main: '#2A2A2A',
  onMain: '#FFFFFF',
  accent: '#E4760F',
  onAccent: '#1A1A1A',
  accentText: '#B45309',
  accentTint: '#FFF5E6',
  error: '#C0301F',
  errorTint: '#FEF2F0',
  scrim: 'rgba(0, 0, 0, 0.6)',
  onScrim: '#FFFFFF',
};

export type Palette = typeof light;
export type Tone = keyof Palette;

const dark: Palette = {
  ...light,
  page: '#2A2A2A',
  card: '#1F1F1F',
  text: '#ECECEC',
  muted: '#B0B0B0',
  divider: '#3B3B3B',
  main: '#FFFFFF',
  onMain: '#1A1A1A',
  accentText: '#F7A552',
  accentTint: '#3D2C18',
  error: '#F2909F',
  errorTint: '#43262A',
};

export const palettes = { light, dark };
