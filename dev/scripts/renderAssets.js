// Regenerates the PNG files in assets/. Run: node -r @babel/register dev/scripts/renderAssets.js
import path from 'node:path';
import sharp from 'sharp';
import appConfig from '../../app.config';
import { widgetActions } from '../../widgets/widgetActions.json';

const ASSET_DIRECTORY = path.resolve(__dirname, '../../assets');
const PRIMARY_COLOR = appConfig.android.adaptiveIcon.backgroundColor;
const TEXT_COLOR = '#1F2328';
const ICON_SIZE_PX = 1024;

// `scale` is the logo's size relative to the image. Android masks an adaptive icon to a circle
// whose diameter is 61% of the image.
const ICONS = [
  { name: 'icon.png', source: 'logo.svg', scale: 1, background: PRIMARY_COLOR },
  { name: 'splash-icon.png', source: 'logo.svg', scale: 1 },
  { name: 'adaptive-icon.png', source: 'logo.svg', scale: 0.65 },
  { name: 'monochrome-icon.png', source: 'logo-monochrome.svg', scale: 0.65 },
];

async function writeIcon({ name, source, scale, background }) {
  const logo = await sharp(path.join(ASSET_DIRECTORY, source))
    .resize(Math.round(ICON_SIZE_PX * scale))
    .toBuffer();
  const canvas = {
    width: ICON_SIZE_PX,
    height: ICON_SIZE_PX,
    channels: 4,
    background: background ?? '#0000',
  };
  const icon = sharp({ create: canvas }).composite([{ input: logo }]);
  await icon.toFile(path.join(ASSET_DIRECTORY, name));
}

async function writeNotificationIcon() {
  await sharp(path.join(ASSET_DIRECTORY, 'logo-monochrome.svg'))
    .trim()
    .resize(88, 88, { fit: 'contain', background: '#0000' })
    .extend({ top: 4, right: 4, bottom: 4, left: 4, background: '#0000' })
    .toFile(path.join(ASSET_DIRECTORY, 'notification-icon.png'));
}

async function writeWidgetPreview() {
  const buttons = widgetActions.map(
    ({ label, iconPath }, index) => `<g transform="translate(${8 + index * 104} 8)">
      <rect width="96" height="72" rx="12" fill="${PRIMARY_COLOR}"/>
      <path d="${iconPath}" transform="translate(35 13) scale(1.083)" fill="none"
        stroke="${TEXT_COLOR}" stroke-width="2" stroke-linecap="round" stroke-linejoin="round"/>
      <text x="48" y="55" text-anchor="middle" font-family="Roboto, Noto Sans, sans-serif"
        font-size="13" font-weight="700" fill="${TEXT_COLOR}">${label}</text>
    </g>`,
  );
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="960" height="264" viewBox="0 0 320 88">
    <rect width="320" height="88" rx="20" fill="#FFFFFF"/>${buttons.join('')}
  </svg>`;
  await sharp(Buffer.from(svg)).toFile(path.join(ASSET_DIRECTORY, 'widget-preview.png'));
}

Promise.all([...ICONS.map(writeIcon), writeNotificationIcon(), writeWidgetPreview()]);
