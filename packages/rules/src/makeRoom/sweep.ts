import { admits, byStart, landingOn, type Lane, lengthOf, type Piece, type Placements } from './lanes'

interface Track {
  lane: Lane
  busyUntil: number
}

/**
 * The idle track that stays clear for longest, then the one that loses the least booked time. Counting
 * the bookings pushed out instead would pass the trouble round every unit that turns over at one instant.
 */
const gentlestTrack = (tracks: Track[], piece: Piece): Track | undefined => {
  const options = tracks.filter(({ lane, busyUntil }) => busyUntil <= piece.start && admits(lane, piece)).map((track) => {
    const { inTheWay, turnarounds } = landingOn(track.lane, piece)
    const pushedOut = inTheWay.filter((other) => other.start >= track.busyUntil)
    const lostMs = pushedOut.reduce((sum, other) => sum + lengthOf(other), 0)
    return { track, clearUntil: pushedOut[0]?.start ?? piece.end, lostMs, turnarounds }
  })
  return options.sort((a, b) => b.clearUntil - a.clearUntil || a.lostMs - b.lostMs || a.turnarounds - b.turnarounds)[0]?.track
}

/**
 * Goes through the bookings in order of start. Each keeps its unit unless a moved one has taken it, and
 * otherwise takes a unit that is idle at its start. With no blocks, a unit that is ready stays usable for
 * good, so this fails only at an instant with more bookings than units, when no plan exists.
 */
export const sweep = (lanes: Lane[], request: Piece): Placements | null => {
  const placements: Placements = new Map()
  const tracks = lanes.map((lane): Track => ({ lane, busyUntil: -Infinity }))
  const trackOf = new Map<Lane | null, Track>(tracks.map((track) => [track.lane, track]))
  const ahead = lanes.flatMap((lane) => lane.pieces.filter((piece) => piece.end > request.start))
  for (const piece of [...ahead, request].sort(byStart)) {
    const home = trackOf.get(piece.home)
    const track = home && home.busyUntil <= piece.start ? home : gentlestTrack(tracks, piece)
    if (!track) {
      return null
    }
    track.busyUntil = piece.end
    if (track !== home) {
      placements.set(piece, track.lane)
    }
  }
  return placements
}
