// Regenerates dev/assets/sample-photo.jpg: three labeled packages on a fridge shelf.
import path from 'node:path';
import sharp from 'sharp';

const OUTPUT_PATH = path.resolve(__dirname, '../assets/sample-photo.jpg');

const FRIDGE = `
  <rect width="1280" height="960" fill="url(#wall)"/>
  <path d="M0 0 L90 70 V690 L0 830 Z M1280 0 L1190 70 V690 L1280 830 Z" fill="#d3dce2"/>
  <rect x="520" y="28" width="240" height="26" rx="13" fill="#fffdf0"/>
  <path d="M90 690 H1190 L1280 830 H0 Z" fill="#c5dae1"/>
  <rect y="830" width="1280" height="34" fill="#fbfdfe"/>
  <rect y="864" width="1280" height="96" fill="#b7c4cc"/>`;

const MILK_CARTON = `
  <ellipse cx="275" cy="778" rx="160" ry="16" fill="#000" opacity="0.14"/>
  <rect x="160" y="170" width="230" height="28" fill="#1d5296"/>
  <path d="M160 198 H390 L410 290 H140 Z" fill="#2f6fc0"/>
  <ellipse cx="275" cy="244" rx="34" ry="22" fill="#fff"/>
  <rect x="140" y="290" width="270" height="488" fill="#fff"/>
  <path d="M140 600 Q210 550 275 600 T410 600 V778 H140 Z" fill="#2f6fc0"/>
  <rect x="140" y="290" width="270" height="488" fill="url(#shade)"/>
  <text x="275" y="460" font-size="76" fill="#1d5296">MILK</text>
  <text x="275" y="715" font-size="38" fill="#fff">1 liter</text>`;

const BUTTER_BLOCK = `
  <ellipse cx="640" cy="786" rx="185" ry="14" fill="#000" opacity="0.14"/>
  <path d="M500 560 H780 L805 605 H475 Z" fill="#fbe9a6"/>
  <rect x="475" y="605" width="330" height="180" rx="8" fill="#f4cf55"/>
  <rect x="475" y="605" width="330" height="180" rx="8" fill="url(#shade)"/>
  <text x="640" y="692" font-size="60" fill="#6b3d0c">BUTTER</text>
  <text x="640" y="752" font-size="32" fill="#6b3d0c">250 g</text>`;

const YOGURT_TUB = `
  <ellipse cx="1015" cy="778" rx="140" ry="15" fill="#000" opacity="0.14"/>
  <path d="M865 480 H1165 L1130 770 Q1015 792 900 770 Z" fill="#fff"/>
  <path d="M873 545 H1157 L1142 670 H888 Z" fill="#b8325a"/>
  <path d="M865 480 H1165 L1130 770 Q1015 792 900 770 Z" fill="url(#shade)"/>
  <rect x="852" y="450" width="326" height="36" rx="12" fill="#8f2143"/>
  <text x="1015" y="626" font-size="50" fill="#fff">YOGURT</text>
  <text x="1015" y="732" font-size="32" fill="#8f2143">500 g</text>`;

const SCENE = `
<svg xmlns="http://www.w3.org/2000/svg" width="1280" height="960"
  font-family="sans-serif" font-weight="bold" text-anchor="middle">
  <defs>
    <radialGradient id="wall" cx="0.5" cy="0.05" r="1">
      <stop offset="0" stop-color="#f7fafb"/><stop offset="1" stop-color="#d0dae1"/>
    </radialGradient>
    <linearGradient id="shade">
      <stop offset="0" stop-opacity="0.06"/><stop offset="0.35" stop-opacity="0"/>
      <stop offset="1" stop-opacity="0.14"/>
    </linearGradient>
  </defs>
  ${FRIDGE}${MILK_CARTON}${BUTTER_BLOCK}${YOGURT_TUB}
</svg>`;

sharp(Buffer.from(SCENE))
  .jpeg({ quality: 80 })
  .toFile(OUTPUT_PATH)
  .then(() => console.log(`Wrote ${OUTPUT_PATH}`));
