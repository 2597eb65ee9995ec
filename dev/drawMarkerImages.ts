/** Draws every image in assets/markers with Chromium, and writes the directory's index. */

import { mkdir, readFile, rm, writeFile } from 'node:fs/promises';

import glyphMap from '@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/MaterialCommunityIcons.json';
import { chromium } from '@playwright/test';
import { format, resolveConfig } from 'prettier';

import type { IconName } from '@/constants/icons';
import { INCIDENT_TYPE_STYLES } from '@/constants/incidentTypes';
import { ROAD_CONDITION_STYLES } from '@/constants/roadConditions';
import { colors } from '@/constants/theme';
import { zIncidentSource, zIncidentType, zReportType } from '@/lib/api/generated/zod.gen';
import { CLUSTER_SIZES } from '@/lib/services/map';

import playwrightConfig from '../playwright.config';

const OUTPUT_DIRECTORY = 'assets/markers';
const ICON_FONT_PATH =
  require.resolve('@expo/vector-icons/build/vendor/react-native-vector-icons/Fonts/MaterialCommunityIcons.ttf');
const TEXT_FONT_PATH = 'assets/fonts/Inter-SemiBold.ttf';
const SCALES = [1, 2, 3];
/** Transparent space around a badge, which holds its shadow and brings its touch target above 44 points. */
const MARGIN = 7;

interface MarkerDrawing {
  name: string;
  width: number;
  height: number;
  html: string;
}

function drawIcon(icon: IconName, size: number): string {
  return `<span style="font: ${size}px/1 Icons">${String.fromCodePoint(glyphMap[icon])}</span>`;
}

function drawBadge(name: string, size: number, style: string, content: string): MarkerDrawing {
  const html = `<div class="badge" style="width: ${size}px; height: ${size}px; ${style}">${content}</div>`;
  return { name, width: size + 2 * MARGIN, height: size + 2 * MARGIN, html };
}

function drawIncidents(): MarkerDrawing[] {
  return zIncidentSource.options.flatMap((source) =>
    zIncidentType.options.flatMap((type) => {
      const { icon, color } = INCIDENT_TYPE_STYLES[type];
      const style = `background: ${color}; border-radius: ${source === 'community' ? 50 : 26}%`;
      return [
        drawBadge(`${source}-${type}`, 34, style, drawIcon(icon, 20)),
        drawBadge(`${source}-${type}-selected`, 50, style, drawIcon(icon, 30)),
      ];
    }),
  );
}

function drawPendingReports(): MarkerDrawing[] {
  return zReportType.options.map((type) => {
    const { icon, color } = INCIDENT_TYPE_STYLES[type];
    const style = `background: ${colors.surface}; color: ${color}; border: 2px dashed ${color}`;
    const clock = `<div class="corner">${drawIcon('clock', 14)}</div>`;
    return drawBadge(`pending-${type}`, 36, style, drawIcon(icon, 20) + clock);
  });
}

function drawClusters(): MarkerDrawing[] {
  return CLUSTER_SIZES.map((count) => {
    const style = `background: ${colors.surface}; color: ${colors.textPrimary}; border-color: ${colors.accent}`;
    if (count < 10) return drawBadge(`cluster-${count}`, 36, `${style}; font-size: 15px`, String(count));
    return drawBadge(`cluster-${count}`, count < 100 ? 40 : 46, style, `${count}+`);
  });
}

function drawRoadConditions(): MarkerDrawing[] {
  return Object.entries(ROAD_CONDITION_STYLES).map(([condition, { label, icon, color }]) => ({
    name: `road-${condition}`,
    width: 40 + 8 * label.length,
    height: 26,
    html: `<div class="pill"><div style="color: ${color}">${drawIcon(icon, 14)}</div>${label}</div>`,
  }));
}

async function createStyleSheet(): Promise<string> {
  return `
    @font-face { font-family: Icons; src: url(data:font/ttf;base64,${await readFile(ICON_FONT_PATH, 'base64')}) }
    @font-face { font-family: Text; src: url(data:font/ttf;base64,${await readFile(TEXT_FONT_PATH, 'base64')}) }
    body { margin: 0; font: 13px/1 Text }
    div { display: flex; align-items: center; justify-content: center; box-sizing: border-box }
    .badge { position: relative; color: ${colors.onAccent}; border: 2px solid ${colors.white}; border-radius: 50%;
      box-shadow: 0 2px 5px ${colors.scrim} }
    .corner { position: absolute; right: -7px; bottom: -7px; padding: 1px; border-radius: 50%;
      color: ${colors.textPrimary}; background: ${colors.surface} }
    .pill { gap: 4px; height: 24px; padding: 0 9px 0 7px; border-radius: 12px; font-size: 12px;
      color: ${colors.textPrimary}; background: ${colors.navigationBar} }`;
}

async function writeImages(drawings: MarkerDrawing[]): Promise<void> {
  const frames = drawings.map(
    ({ name, width, height, html }) => `<div id="${name}" style="width: ${width}px; height: ${height}px">${html}</div>`,
  );
  const browser = await chromium.launch(playwrightConfig.use?.launchOptions);
  for (const scale of SCALES) {
    const page = await browser.newPage({ deviceScaleFactor: scale, viewport: { width: 200, height: 200 } });
    await page.setContent(`<style>${await createStyleSheet()}</style>${frames.join('')}`);
    for (const { name } of drawings) {
      const path = `${OUTPUT_DIRECTORY}/${name}${scale > 1 ? `@${scale}x` : ''}.png`;
      await page.locator(`#${name}`).screenshot({ path, omitBackground: true });
    }
  }
  await browser.close();
}

async function writeIndex(drawings: MarkerDrawing[]): Promise<void> {
  const filepath = `${OUTPUT_DIRECTORY}/index.ts`;
  const entries = drawings.map(
    ({ name, width, height }) => `'${name}': { source: require('./${name}.png'), width: ${width}, height: ${height} }`,
  );
  const source = `// Written by "npm run generate:markers".\nexport const MARKER_IMAGES = {\n${entries.join(',')}};`;
  await writeFile(filepath, await format(source, { ...(await resolveConfig(filepath)), filepath }));
}

async function main(): Promise<void> {
  const drawings = [
    ...drawIncidents(),
    ...drawPendingReports(),
    ...drawClusters(),
    ...drawRoadConditions(),
    drawBadge('destination', 38, `background: ${colors.textPrimary}`, drawIcon('flag-checkered', 22)),
  ];
  await rm(OUTPUT_DIRECTORY, { recursive: true, force: true });
  await mkdir(OUTPUT_DIRECTORY);
  await writeImages(drawings);
  await writeIndex(drawings);
}

void main();
