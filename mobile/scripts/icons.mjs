// Draws the app's icons into assets/.
import { fileURLToPath } from 'node:url'
import sharp from 'sharp'

const ORANGE = '#f37022'

const car = (scale) => `
  <mask id="car">
    <g transform="translate(512 512) scale(${scale}) translate(-512 -520)">
      <path fill="#fff" d="M372 290h280c34 0 62 20 74 52l48 124c34 14 54 44 54 82
        v170c0 20-14 34-34 34h-56c-20 0-34-14-34-34v-30H320
        v30c0 20-14 34-34 34h-56c-20 0-34-14-34-34V548c0-38 20-68 54-82
        l48-124c12-32 40-52 74-52z"/>
      <path d="M380 346h264c12 0 22 7 26 18l36 94H318l36-94c4-11 14-18 26-18z"/>
      <circle cx="304" cy="570" r="44"/><circle cx="720" cy="570" r="44"/>
      <rect x="416" y="570" width="192" height="50" rx="14"/>
    </g>
  </mask>
  <rect width="1024" height="1024" fill="#fff" mask="url(#car)"/>`

const draw = (name, size, shapes) =>
  sharp(Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" width="1024" height="1024">${shapes}</svg>`))
    .resize(size).png({ palette: true }).toFile(fileURLToPath(new URL(`../assets/${name}.png`, import.meta.url)))

await draw('icon', 1024, `<rect width="1024" height="1024" fill="${ORANGE}"/>${car(1.05)}`)
await draw('mark', 1024, car(0.75))
await draw('logo', 192, `<rect width="1024" height="1024" rx="230" fill="${ORANGE}"/>${car(1.1)}`)
