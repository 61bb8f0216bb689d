import path from 'node:path';
import sharp from 'sharp';
import { runCommand } from '../run-command';

const BRAND_DIRECTORY = 'assets/brand';

interface Icon {
  fileName: string;
  markFileName: string;
  size: number;
  /** The mark's size as a fraction of `size`. */
  markScale: number;
  /** The corner radius of the green background as a fraction of `size`, or null for no background. */
  cornerRadius: number | null;
}

// Android's launcher mask keeps only the central 61% of an adaptive icon.
const ICONS: Icon[] = [
  { fileName: 'icon.png', markFileName: 'mark.svg', size: 1024, markScale: 1, cornerRadius: 0 },
  { fileName: 'favicon.png', markFileName: 'mark.svg', size: 96, markScale: 1, cornerRadius: 0.22 },
  { fileName: 'splash.png', markFileName: 'mark.svg', size: 1024, markScale: 0.86, cornerRadius: 0.5 },
  {
    fileName: 'adaptive-icon.png',
    markFileName: 'mark.svg',
    size: 1024,
    markScale: 0.64,
    cornerRadius: null,
  },
  {
    fileName: 'adaptive-icon-monochrome.png',
    markFileName: 'mark-monochrome.svg',
    size: 1024,
    markScale: 0.64,
    cornerRadius: null,
  },
  {
    fileName: 'notification-icon.png',
    markFileName: 'mark-monochrome.svg',
    size: 96,
    markScale: 1,
    cornerRadius: null,
  },
];

function createBackgroundSvg({ size, cornerRadius }: Icon): Buffer {
  const shape =
    cornerRadius === null ? '' : `<rect width="1" height="1" rx="${cornerRadius}" fill="url(#green)"/>`;
  return Buffer.from(`
    <svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}" viewBox="0 0 1 1">
      <linearGradient id="green" x2="0.6" y2="1">
        <stop stop-color="#27895A"/>
        <stop offset="1" stop-color="#145535"/>
      </linearGradient>
      ${shape}
    </svg>`);
}

async function renderIcon(icon: Icon): Promise<void> {
  const mark = await sharp(path.join(BRAND_DIRECTORY, icon.markFileName))
    .resize(Math.round(icon.size * icon.markScale))
    .toBuffer();
  await sharp(createBackgroundSvg(icon))
    .composite([{ input: mark }])
    .png({ compressionLevel: 9 })
    .toFile(path.join(BRAND_DIRECTORY, icon.fileName));
}

runCommand(async () => {
  await Promise.all(ICONS.map(renderIcon));
});
