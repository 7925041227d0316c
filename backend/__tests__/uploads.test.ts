import fs from 'node:fs'
import path from 'node:path'
import { crc32 } from 'node:zlib'
import { PROBLEM_TEXTS } from '@rental/contract'
import sharp from 'sharp'
import { createChat, picture } from '../../testing/chat'
import { ok } from '../../testing/client'
import { createCar, createOwner } from '../../testing/world'
import { DAY, eventually, serverForFile } from './support/suite'

const TEN_MB = 10 * 1024 * 1024

const server = serverForFile()
let owner
beforeAll(async () => {
  owner = await createOwner(server)
})

const upload = (bytes, name = 'photo.jpg') => owner.post('/uploads').attach('file', bytes, name)
const storedAs = async (bytes) => (await server.anonymous.get((await upload(bytes).expect(201)).body.url).expect('Content-Type', 'image/jpeg')).body
const files = () => fs.readdirSync(server.dataDir, { recursive: true }).filter((name) => path.dirname(name) === 'uploads')

/** A small PNG whose header claims another size. */
const pngClaiming = async (side) => {
  const png = await picture().png().toBuffer()
  png.writeUInt32BE(side, 16)
  png.writeUInt32BE(side, 20)
  png.writeUInt32BE(crc32(png.subarray(12, 29)), 29)
  return png
}

describe('POST /uploads', () => {
  it('takes 10 MB, and refuses one byte more', async () => {
    const jpeg = await picture().jpeg().toBuffer()
    await upload(Buffer.concat([jpeg], TEN_MB)).expect(201)
    const before = files()
    expect((await upload(Buffer.concat([jpeg], TEN_MB + 1)).expect(413)).body.code).toBe('too_large')
    expect(files()).toEqual(before)
  })

  it.each(['jpeg', 'png', 'webp', 'gif', 'avif'])('stores %s as a JPEG', async (format) => {
    expect(await sharp(await storedAs(await picture().toFormat(format).toBuffer())).metadata()).toMatchObject({ format: 'jpeg', width: 64, height: 48 })
  })

  it('names each file by 128 random bits, whatever it was called', async () => {
    const jpeg = await picture().jpeg().toBuffer()
    const urls = [(await upload(jpeg, '../page.html')).body.url, (await upload(jpeg, '../page.html')).body.url]
    expect(urls).toEqual(urls.map(() => expect.stringMatching(/^\/uploads\/[0-9a-f]{32}\.jpg$/)))
    expect(urls[0]).not.toBe(urls[1])
  })

  it.each([
    ['text', () => Buffer.from('Not a picture'), 'not_an_image'],
    ['an empty file', () => Buffer.alloc(0), 'not_an_image'],
    ['SVG', () => Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"><rect width="9" height="9"/></svg>'), 'not_an_image'],
    ['half a JPEG', async () => (await picture(800, 600).jpeg().toBuffer()).subarray(0, 1000), 'not_an_image'],
    ['an absurd pixel count', () => pngClaiming(50_000), 'too_many_pixels'],
  ])('refuses %s, and keeps nothing', async (_, bytes, problem) => {
    const before = files()
    expect((await upload(await bytes()).expect(422)).body.fields).toEqual({ file: PROBLEM_TEXTS[problem] })
    expect(files()).toEqual(before)
  })

  it('asks for the file when there is none', async () => {
    expect((await owner.post('/uploads', {}).expect(422)).body.fields).toEqual({ file: PROBLEM_TEXTS.required })
  })

  it('turns a photo upright and drops its GPS position', async () => {
    const whiteLeftHalf = { input: { create: { width: 32, height: 48, channels: 3, background: '#fff' } }, left: 0, top: 0 }
    const photo = await picture().composite([whiteLeftHalf]).withMetadata({ orientation: 6 })
      .withExifMerge({ IFD3: { GPSLatitudeRef: 'S', GPSLatitude: '6/1 15/1 36/1', GPSMapDatum: 'WGS-84' } }).jpeg().toBuffer()
    expect(photo.includes('WGS-84')).toBe(true)

    const stored = await storedAs(photo)
    const { width, height, exif, xmp, orientation } = await sharp(stored).metadata()
    expect({ width, height, exif, xmp, orientation }).toEqual({ width: 48, height: 64 })
    expect(stored.includes('WGS-84')).toBe(false)
    const red = await sharp(stored).extractChannel('red').raw().toBuffer()
    expect([red[0] > 200, red[47] > 200, red.at(-1) > 200]).toEqual([true, true, false])
  })

  it('shrinks a large photo to 1600 pixels', async () => {
    expect(await sharp(await storedAs(await picture(4000, 3000).jpeg().toBuffer())).metadata()).toMatchObject({ width: 1600, height: 1200 })
  })
})

describe('the sweep of uploads', () => {
  it('deletes a photo once nothing has shown it for a week', async () => {
    const jpeg = await picture().jpeg().toBuffer()
    const urls = await Promise.all([1, 2, 3, 4, 5].map(async () => (await ok(upload(jpeg))).url))
    const [onCar, inChat, replaced, usedLate] = urls
    const car = await createCar(owner, { photos: [onCar, replaced] })
    await (await createChat(server, { owner })).say(undefined, { image_url: inChat })
    const keptAfter = async (ms) => {
      await server.advanceClock(ms)
      await server.sweepUploads()
      return urls.filter((url) => files().includes(url.slice(1)))
    }
    expect([await keptAfter(0), await keptAfter(7 * DAY - 1)]).toEqual([urls, urls])
    await ok(owner.patch(`/cars/${car.id}`, { photos: [onCar, usedLate] }))
    expect(await keptAfter(1)).toEqual([onCar, inChat, replaced, usedLate])
    expect(await keptAfter(7 * DAY)).toEqual([onCar, inChat, usedLate])
    expect((await owner.patch(`/cars/${car.id}`, { photos: [replaced] }).expect(422)).body.field_codes)
      .toEqual({ photos: 'unknown_image' })
  })

  it('finds nothing left of the files as they were sent, but after a crash', async () => {
    const incoming = path.join(server.dataDir, 'incoming')
    await upload(Buffer.from('Not a picture')).expect(422)
    await eventually(() => expect(fs.readdirSync(incoming)).toEqual([]))
    for (const [name, age] of [['abandoned', DAY], ['arriving', 0]]) {
      fs.writeFileSync(path.join(incoming, name), '')
      fs.utimesSync(path.join(incoming, name), 0, new Date(server.now() - age))
    }
    await server.sweepUploads()
    expect(fs.readdirSync(incoming)).toEqual(['arriving'])
  })
})
