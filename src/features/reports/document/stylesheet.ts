import { THEMES, TONE_COLORS } from '@/ui/palette';

import { markup } from './markup';

export const COLORS = THEMES.light.colors;

const TONE_RULES = Object.entries(TONE_COLORS).map(
  ([tone, { foreground, tint }]) => markup`.${tone} { --tone: ${COLORS[foreground]}; --tint: ${COLORS[tint]}; }`,
);

/**
 * Widths are relative, because WebKit lays the printable area out narrower in CSS pixels than Chromium does.
 * No text depends on a background colour. The page margin equals the one that `printToPdf` gives iOS.
 */
export const STYLESHEET = markup`
@page {
  size: A4; margin: 40pt;
  @bottom-left { content: "Service report"; font: 9px sans-serif; color: ${COLORS.textSecondary}; }
  @bottom-right {
    content: "Page " counter(page) " of " counter(pages); font: 9px sans-serif; color: ${COLORS.textSecondary};
  }
}
* { box-sizing: border-box; margin: 0; padding: 0; }
html { -webkit-text-size-adjust: none; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
body {
  font: 12px/1.4 -apple-system, Roboto, "Helvetica Neue", Arial, sans-serif; font-variant-numeric: tabular-nums;
  color: ${COLORS.text}; background: ${COLORS.surface}; overflow-wrap: anywhere;
}
${TONE_RULES}
strong, th, dd, h3 { font-weight: 600; }
.toned { color: var(--tone); }
.secondary, dt, th, figcaption, .heading p { color: ${COLORS.textSecondary}; }
.unbroken, tr, figure { break-inside: avoid; }

header { border-top: 6px solid ${COLORS.header}; padding-top: 14px; }
.masthead { display: flex; justify-content: space-between; color: ${COLORS.textSecondary}; }
.masthead strong { color: ${COLORS.accent}; font-size: 13px; letter-spacing: 0.1em; text-transform: uppercase; }
h1 { margin-top: 8px; font-size: 28px; line-height: 1.2; letter-spacing: -0.02em; color: ${COLORS.header}; }
.site { margin-top: 2px; font-size: 15px; }
.typed { white-space: pre-wrap; unicode-bidi: plaintext; }

section { padding-top: 20px; }
.heading {
  display: flex; justify-content: space-between; align-items: baseline; gap: 16px; break-after: avoid;
  margin-bottom: 8px; padding-bottom: 4px; border-bottom: 1.5px solid ${COLORS.header};
}
h2 { flex: none; font-size: 15px; color: ${COLORS.header}; }
h3 { font-size: 12px; }
.heading p { text-align: right; font-size: 11px; }

.facts { display: flex; margin-top: 10px; padding: 8px 0; border-radius: 8px; background: ${COLORS.background}; }
.facts div { flex: 1; min-width: 0; padding: 0 12px; }
.facts div + div { border-left: 1px solid ${COLORS.border}; }
dt, th, figcaption { font-size: 10.5px; }
dd { font-size: 13px; }

table { width: 100%; border-collapse: collapse; table-layout: fixed; }
th, td { padding: 3px 0; text-align: left; vertical-align: baseline; border-bottom: 1px solid ${COLORS.border}; }
th + th, td + td { padding-left: 10px; }
.numbers th + th, .numbers td + td { text-align: right; }
.evidence th:first-child { width: 40%; }
.causes th:first-child { width: 56%; }
.events { font-size: 11px; }
.events th:first-child { width: 22%; }
.events th:last-child { width: 42%; }
.settings { margin-bottom: 10px; font-size: 11px; }
.settings th:first-child { width: 34%; font-size: 12px; color: ${COLORS.text}; }
.settings th:last-child { width: 46%; }
.settings td:last-child { color: ${COLORS.textSecondary}; }

.summary { display: flex; gap: 12px; padding: 4px 0; }
.summary + .summary { border-top: 1px solid ${COLORS.border}; }
.summary > .secondary { flex: none; width: 22%; }
.summary > div { flex: 1; min-width: 0; }
.callout { margin: 8px 0; padding: 8px 12px; border-left: 3px solid var(--tone); background: var(--tint); }
.callout h3 { font-size: 14px; color: var(--tone); }
.columns { display: flex; gap: 28px; margin-top: 10px; }
.columns > * { flex: 1; min-width: 0; }
.columns > .wide { flex: 1.5; }
.columns > :only-child { max-width: 60%; }
ol { margin-top: 4px; padding-left: 18px; }
li { margin-bottom: 2px; }

svg { display: block; width: 100%; height: auto; font-size: 11px; fill: ${COLORS.textSecondary}; }
svg .label { font-weight: 600; }
svg .halo { paint-order: stroke; stroke: ${COLORS.surface}; stroke-width: 3px; stroke-linejoin: round; }
.charts { display: flex; gap: 8px; padding-top: 4px; }
.charts > div { flex: 1; min-width: 0; }
figure > :first-child + .legend { margin-top: 8px; }
.legend { display: flex; flex-wrap: wrap; font-size: 10.5px; }
.legend p { width: 33.3%; padding-right: 8px; }
.swatch { display: inline-block; width: 14px; margin-right: 6px; vertical-align: middle; border-top: 3px solid; }
figcaption { margin-top: 4px; }
figure + .columns { margin-top: 16px; }
footer { margin-top: 20px; font-size: 10px; color: ${COLORS.textSecondary}; }
`;
