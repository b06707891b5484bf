import { BRAND_GRADIENT, PALETTES, tint } from './colors';

const channelsOf = (hex) => hex.match(/\w\w/g).map((pair) => parseInt(pair, 16) / 255);

function luminanceOf(color, beneath = color) {
  const [red, green, blue, alpha = 1] = channelsOf(color);
  const linear = [red, green, blue]
    .map((value, index) => value * alpha + channelsOf(beneath)[index] * (1 - alpha))
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * linear[0] + 0.7152 * linear[1] + 0.0722 * linear[2];
}

function contrastOf(text, surface, beneath) {
  const [darker, lighter] = [luminanceOf(text), luminanceOf(surface, beneath)].sort((a, b) => a - b);
  return (lighter + 0.05) / (darker + 0.05);
}

describe.each(Object.entries(PALETTES))('%s palette', (_scheme, colors) => {
  const { text, muted, accent, pro, live, warning, danger, family, ground, card, well } = colors;

  it.each(Object.entries({ text, muted, accent, pro, live, warning, danger, ...family }))(
    'keeps %s readable on every surface',
    (_tone, color) => {
      for (const surface of [ground, card, well])
        expect(contrastOf(color, surface)).toBeGreaterThanOrEqual(4.5);
      for (const surface of [ground, card])
        expect(contrastOf(color, tint(color), surface)).toBeGreaterThanOrEqual(4.5);
    },
  );

  it('keeps text readable on filled controls', () => {
    expect(contrastOf(warning, colors.warningWash)).toBeGreaterThanOrEqual(4.5);
    expect(contrastOf(colors.onAccent, accent)).toBeGreaterThanOrEqual(4.5);
    for (const end of BRAND_GRADIENT) expect(contrastOf(colors.onBrand, end)).toBeGreaterThanOrEqual(4.5);
  });

  it('darkens with each altitude band, so that the ramp reads without colour vision', () => {
    const luminances = colors.altitude.map((color) => luminanceOf(color));
    luminances
      .slice(1)
      .forEach((luminance, index) => expect(luminance).toBeLessThan(luminances[index] * 0.85));
  });
});
