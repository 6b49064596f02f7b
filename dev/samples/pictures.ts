import glyphs from '@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/MaterialCommunityIcons.json';
import sharp from 'sharp';

const FONT_FILE =
  require.resolve('@expo/vector-icons/build/vendor/react-native-vector-icons/Fonts/MaterialCommunityIcons.ttf');
const COLOURS = ['#c8433a', '#2f6f8f', '#3f7d4e', '#33304a', '#c9822b', '#7a4a9e', '#a8503c'];
const SIDE = 800;

const BACKDROP = Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" width="${SIDE}" height="${SIDE}">
  <linearGradient id="paper" x2="0" y2="1"><stop stop-color="#f6f3ec"/><stop offset="1" stop-color="#d9d2c3"/></linearGradient>
  <radialGradient id="shadow"><stop stop-opacity=".25"/><stop offset="1" stop-opacity="0"/></radialGradient>
  <rect width="100%" height="100%" fill="url(#paper)"/><ellipse cx="400" cy="680" rx="290" ry="40" fill="url(#shadow)"/>
</svg>`);

/** A JPEG that stands for a product photo. Further views are tilted. */
export async function drawPicture(glyph: string, view = 0): Promise<Buffer> {
  const point = (glyphs as Record<string, number>)[glyph] ?? glyphs.cube;
  const text = `<span foreground="${COLOURS[point % COLOURS.length]}">${String.fromCodePoint(point)}</span>`;
  const upright = await sharp({
    text: { text, font: 'Material Design Icons 480', fontfile: FONT_FILE, rgba: true },
  })
    .png()
    .toBuffer();
  const input = await sharp(upright)
    .rotate(view * (view % 2 ? 14 : -9), { background: '#0000' })
    .toBuffer();
  return sharp(BACKDROP).composite([{ input }]).jpeg().toBuffer();
}
