import type { Page } from '@playwright/test';

import { createAnalysis } from '../../src/features/graphs/analysis';
import { renderReport } from '../../src/features/reports/document/renderReport';
import { createReportGraph } from '../../src/features/reports/reportGraph';
import { LOG_CONTENT } from '../helpers/fileContents';
import { createMotorRecording } from '../helpers/motorRecording';
import { createEvents, createPhaseLossRecording, createReportData } from '../helpers/reportData';
import { expect, test } from './fixtures';
import { createReportHtml, openDeviceReport } from './reportDriver';

/** The printable area of A4 in CSS pixels. WebKit prints 1.25 of them to a point, and Chromium 1.33. */
const PRINTABLE_AREAS = [
  { width: 643, height: 952 },
  { width: 686, height: 1016 },
];

const MARKUP = '<img src="x" onerror="alert(1)"></style></title>&amp;';

/** Returns the elements that leave the page or their box, and the unbreakable blocks that exceed a page. */
async function findOverflows(page: Page) {
  const overflows = [];
  await page.emulateMedia({ media: 'print' });
  for (const area of PRINTABLE_AREAS) {
    await page.setViewportSize(area);
    const elements = await page.evaluate(({ width, height }) => {
      const isOverflowing = (element) => {
        const box = element.getBoundingClientRect();
        const isTooTall = getComputedStyle(element).breakInside === 'avoid' && box.height > height;
        const isTooWide = element instanceof HTMLElement && element.scrollWidth > element.clientWidth + 1;
        return box.left < -1 || box.right > width + 1 || isTooTall || isTooWide;
      };
      return [...document.querySelectorAll('body *')]
        .filter(isOverflowing)
        .map(({ outerHTML }) => outerHTML.slice(0, 150));
    }, area);
    overflows.push(...elements);
  }
  return overflows;
}

/** Prints into the test's output directory, and returns the size of each page in points. */
async function printPages(page: Page) {
  const pdf = await page.pdf({ preferCSSPageSize: true, path: test.info().outputPath('report.pdf') });
  const mediaBoxes = pdf.toString('latin1').matchAll(/\/MediaBox \[0 0 ([\d.]+) ([\d.]+)\]/g);
  return [...mediaBoxes].map(([, width, height]) => `${Math.round(width)} x ${Math.round(height)}`);
}

test('the report of a tripped pump prints on A4 with every section', async ({ page, context }) => {
  await openDeviceReport(page);
  await page.getByLabel('Site').fill('Mill Lane waterworks, borehole 3');
  await page.getByLabel('Notes').fill('Found the fuse of phase B blown, and its holder loose.\nReplaced both.');
  const reportPage = await context.newPage();
  await page.bringToFront();

  await reportPage.setContent(await createReportHtml(page));

  expect(new Set(await printPages(reportPage))).toEqual(new Set(['595 x 842']));
  await expect(reportPage.locator('h1, h2')).toHaveText([
    'Well 3 pump',
    'Summary',
    'Notes',
    'Readings',
    'Trip summary',
    'Trip: phase loss',
    'Recent events',
    'Settings',
  ]);
  await expect(reportPage.locator('.callout')).toContainText('Phase B was open');
  expect(await findOverflows(reportPage)).toEqual([]);
});

test('long text, markup, 5 000 events and 600 000 samples print as text and within the page', async ({ page }) => {
  const device = { ...LOG_CONTENT.device, name: MARKUP, serial: 'W'.repeat(40) };
  const notes = `${MARKUP}\n\n  ${'W'.repeat(500)}\n${'Checked the terminals and the cable. '.repeat(250)}`.trim();
  const recording = createMotorRecording(600_000);
  recording.channels[0].name = `IA ${'W'.repeat(64)}`;
  const fileName = 'W'.repeat(60);
  const data = createReportData({
    device,
    site: 'W'.repeat(200),
    notes,
    log: { kind: 'log', device, events: createEvents(5000), filters: null },
    graphs: [
      createReportGraph(createAnalysis(createPhaseLossRecording()), MARKUP),
      createReportGraph(createAnalysis(recording), fileName),
    ],
    sources: [{ fileName, usage: MARKUP }],
  });

  await page.setContent(renderReport(data));

  expect((await printPages(page)).length).toBeLessThanOrEqual(9);
  expect(await page.locator('h1').textContent()).toBe(MARKUP);
  expect(await page.locator('.notes').textContent()).toBe(notes);
  await expect(page.locator('img, script')).toHaveCount(0);
  expect(await findOverflows(page)).toEqual([]);
});
