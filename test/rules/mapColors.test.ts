import { MARKER_COLOR_NAMES } from '@saturhaul/domain';
import assert from 'node:assert/strict';
import { it } from 'node:test';
import { mapColors, swatchOf } from '../../src/libs/theme/mapColors';
import { palettes } from '../../src/libs/theme/palette';

const channels = (hex: string) => [...Buffer.from(hex.slice(1), 'hex')].map(byte => byte / 255);

const luminance = (hex: string) => {
  const [red, green, blue] = channels(hex).map(value =>
    value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4,
  );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
};

const contrast = (one: string, other: string) => {
  const [darker, lighter] = [luminance(one), luminance(other)].sort((a, b) => a - b);
  return (lighter + 0.05) / (darker + 0.05);
};

const hue = (hex: string) => {
  const [red, green, blue] = channels(hex);
  return (Math.atan2(Math.sqrt(3) * (green - blue), 2 * red - green - blue) * 180) / Math.PI;
};

it('has 16 different marker colors, each with a readable icon or number', () => {
  const swatches = MARKER_COLOR_NAMES.map((_, color) => swatchOf(color));
  assert.equal(new Set(swatches.map(swatch => swatch.fill)).size, 16);
  const discs = [mapColors.cluster, mapColors.visited].map(fill => ({
    fill,
    ink: mapColors.lightRing,
  }));
  for (const { fill, ink } of [...swatches, ...discs]) {
    assert.ok(contrast(fill, ink) >= 4.5, `${ink} on ${fill}`);
  }
});

it("sets a marker off by one of its rings, however light or dark the map's ground", () => {
  for (let grey = 0; grey < 256; grey++) {
    const ground = `#${Buffer.from([grey, grey, grey]).toString('hex')}`;
    assert.ok(
      Math.max(contrast(ground, mapColors.lightRing), contrast(ground, mapColors.darkRing)) >= 4,
      ground,
    );
  }
});

it('draws the route in a hue far from every traffic color, clear of its casing', () => {
  for (const color of mapColors.traffic) {
    const apart = Math.abs(hue(color) - hue(mapColors.route));
    assert.ok(Math.min(apart, 360 - apart) >= 90, color);
  }
  assert.ok(contrast(mapColors.route, mapColors.lightRing) >= 4.5);
});

it('keeps all text at a contrast of 4.5 in both themes', () => {
  const onGrounds = ['text', 'muted', 'accentText', 'error'].flatMap(ink =>
    ['page', 'card', 'accentTint'].map(ground => [ink, ground]),
  );
  for (const [theme, palette] of Object.entries(palettes)) {
    for (const [ink, ground] of [
      ...onGrounds,
      ['onMain', 'main'],
      ['onAccent', 'accent'],
      ['text', 'errorTint'],
      ['accentText', 'errorTint'],
    ]) {
      assert.ok(contrast(palette[ink], palette[ground]) >= 4.5, `${theme}: ${ink} on ${ground}`);
    }
  }
});
