import sharp from 'sharp';

export const DRAWING_SIZE = {width: 1200, height: 900};
const PAINTS = ['#C8452F', '#2F6FA8', '#E0A030', '#2E7D5B', '#D9DDE3', '#7A3B69', '#1F4368'];

const times = (count: number, draw: (index: number) => string): string =>
  Array.from({length: count}, (_, index) => draw(index)).join('');

function picture(content: string): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 1200 900">
    <linearGradient id="sky" x2="0" y2="1">
      <stop stop-color="#6FA8DC"/><stop offset=".75" stop-color="#FBE3C4"/>
    </linearGradient>
    <rect width="1200" height="900" fill="url(#sky)"/>${content}</svg>`;
}

function container(x: number, y: number, paint: number): string {
  const ribs = times(11, rib => `<path d="M${14 + rib * 14} 8v56"/>`);
  return `<g transform="translate(${x} ${y})">
    <rect width="168" height="72" rx="3" fill="${PAINTS[paint % PAINTS.length]}"/>
    <g stroke="#000" stroke-opacity=".16" stroke-width="5">${ribs}</g></g>`;
}

/** A crane over stacks of containers, with its load `hoist` units below the boom. */
export function quay(hoist: number): string {
  const stacks = [4, 3, 1, 2, 1, 3, 4].map((height, column) =>
    times(height, row => container(column * 174 - 6, 706 - row * 75, column * 3 + row * 5)),
  );
  return picture(`<circle cx="1010" cy="400" r="74" fill="#FFF6DC"/>
    <rect y="640" width="1200" height="260" fill="#4C86A8"/>
    <rect y="770" width="1200" height="130" fill="#565B66"/>
    <path d="M0 850h1200" stroke="#F2C230" stroke-width="9" stroke-dasharray="70 46"/>
    <g fill="none" stroke="#24405F" stroke-linejoin="round">
      <path d="M250 770V210M470 770V210M250 450h220M90 210h980" stroke-width="26"/>
      <path d="M250 450 470 210 360 60 250 210M110 200 360 60l620 140" stroke-width="9"/>
      <path d="M740 220v${hoist}M820 220v${hoist}" stroke-width="4"/>
    </g>
    <rect x="722" y="216" width="116" height="34" rx="6" fill="#F2C230"/>
    <rect x="696" y="${212 + hoist}" width="168" height="12" fill="#F2C230"/>
    ${container(696, 224 + hoist, 0)}${stacks.join('')}`);
}

/** A container's doors, with a scrape ringed in chalk. */
export function damagedDoor(): string {
  const ribs = times(5, rib => `<rect x="130" y="${130 + rib * 140}" width="940" height="60"/>`);
  const bars = [300, 500, 700, 900].map(
    x => `<path d="M${x} 70v770M${x} 620h${x < 600 ? -90 : 90}"/>`,
  );
  return picture(`<rect y="780" width="1200" height="120" fill="#565B66"/>
    <rect x="90" y="60" width="1020" height="790" fill="#2F6FA8" stroke="#1F4368" stroke-width="26"/>
    <g fill="#000" fill-opacity=".13">${ribs}</g>
    <path d="M600 60v790" stroke="#16304B" stroke-width="12"/>
    <g stroke="#C9CED6" stroke-width="17" stroke-linecap="round">${bars.join('')}</g>
    <path d="m735 470 40-78 30 12 62-70-22 92-38-6-30 58z" fill="#8A4B2A" stroke="#16304B" stroke-width="6"/>
    <ellipse cx="800" cy="408" rx="150" ry="124" fill="none" stroke="#FFE45C" stroke-width="10"/>`);
}

export function jpegOf(drawing: string, width = DRAWING_SIZE.width): Promise<Buffer> {
  return sharp(Buffer.from(drawing)).resize(width).jpeg({quality: 85}).toBuffer();
}
