import { range } from 'es-toolkit';
import sharp from 'sharp';

const WIDTH = 1200;
const HEIGHT = 900;

function drawGrid(
  cellWidth: number,
  cellHeight: number,
  colors: string[],
  rowOffset: number,
): string {
  const cells = range(Math.ceil(HEIGHT / cellHeight)).flatMap(row =>
    range(-1, Math.ceil(WIDTH / cellWidth)).map(column => {
      const x = column * cellWidth + (row % 2) * rowOffset;
      const color =
        colors[
          Math.abs(row * 7 + column * column * 3 + column) % colors.length
        ];
      return `<rect x="${x + 4}" y="${row * cellHeight + 4}" width="${
        cellWidth - 8
      }" height="${cellHeight - 8}" rx="4" fill="${color}"/>`;
    }),
  );
  return cells.join('');
}

function fillBackground(color: string): string {
  return `<rect width="${WIDTH}" height="${HEIGHT}" fill="${color}"/>`;
}

/** Each scene has its defect near the centre. */
const SCENES = {
  crack: `${fillBackground(
    '#DDD5C6',
  )}<rect y="790" width="1200" height="110" fill="#F4F2EC"/><rect y="784" width="1200" height="8" fill="#B9B1A2"/>
    <path d="M560 170l34 84-26 58 52 76-14 70 46 62-18 74 30 66M620 388l70 30 38 52M606 458l-62 44" fill="none" stroke="#4B4338" stroke-width="7" stroke-linejoin="bevel"/>`,
  stain: `${fillBackground('#BDBAB2')}${drawGrid(
    400,
    300,
    ['#ECEAE3', '#E6E4DC'],
    0,
  )}
    <g filter="url(#ragged)" stroke="#8D6B36"><ellipse cx="600" cy="440" rx="200" ry="150" fill="#CDB183" stroke-width="9" opacity=".8"/><ellipse cx="620" cy="450" rx="105" ry="76" fill="#B08F57" stroke-width="5" opacity=".7"/></g>`,
  pipe: `${fillBackground(
    '#A9825A',
  )}<g fill="none"><path d="M430 -20V440a130 130 0 0 0 260 0V330a90 90 0 0 1 90-90H1220" stroke="#C9C7C0" stroke-width="124"/><path d="M420 -20V440a134 126 0 0 0 262 0V330a96 96 0 0 1 96-98H1220" stroke="#F4F3EE" stroke-width="84"/></g>
    <g fill="#E4E2DA" stroke="#A8A59B" stroke-width="4"><rect x="350" y="300" width="160" height="66" rx="10"/><rect x="610" y="370" width="160" height="66" rx="10"/></g>
    <g fill="#9ED0EE" stroke="#5B9CC4" stroke-width="3"><path d="M560 640q-34 56 0 60q34-4 0-60M560 730q-26 44 0 48q26-4 0-48"/><ellipse cx="560" cy="850" rx="170" ry="26" opacity=".7"/></g>`,
  tile: `${fillBackground('#E9ECEA')}${drawGrid(
    300,
    150,
    ['#6F9C9A', '#77A5A2', '#689492'],
    150,
  )}
    <path d="M470 470l86 36 44-22 62 58 80 14M600 484l18-30M662 542l-20 52" fill="none" stroke="#1F3332" stroke-width="6"/><path d="M690 596l56-48v48z" fill="#CFC8B8"/>`,
  brick: `${fillBackground('#CFC6B6')}${drawGrid(
    200,
    75,
    ['#A5533A', '#B46244', '#964A35', '#AD5B3C', '#8E4A38'],
    100,
  )}
    <path d="M400 300v75h100v75h100v75h100v75" fill="none" stroke="#231A15" stroke-width="14"/>`,
  door: `${fillBackground(
    '#D9D6CE',
  )}<rect width="700" height="900" fill="#B98A55"/><rect x="700" width="16" height="900" fill="#33261A"/><rect x="716" width="130" height="900" fill="#F3F1EA"/>
    <rect x="520" y="290" width="84" height="300" rx="12" fill="#B8BCC0"/><rect x="330" y="360" width="250" height="38" rx="19" fill="#DDE0E3"/><circle cx="562" cy="510" r="14" fill="#2C2C2C"/>
    <path d="M700 300l-44 70 18 40-36 80 30 36-10 60 42 50z" fill="#E8CFA0" stroke="#4A3118" stroke-width="5"/>`,
};

export type SampleScene = keyof typeof SCENES;

/** Draws a JPEG of a defect, so that the project needs no photographs. */
export async function writeSampleImage(
  scene: SampleScene,
  outputPath: string,
): Promise<string> {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${WIDTH}" height="${HEIGHT}">
    <filter id="ragged"><feTurbulence baseFrequency=".012" numOctaves="2"/><feDisplacementMap in="SourceGraphic" scale="60"/></filter>
    <linearGradient id="shade" x2="1" y2="1"><stop stop-color="#FFF" stop-opacity=".14"/><stop offset="1" stop-opacity=".26"/></linearGradient>
    ${SCENES[scene]}${fillBackground('url(#shade)')}</svg>`;
  await sharp(Buffer.from(svg)).jpeg({ quality: 85 }).toFile(outputPath);
  return outputPath;
}
